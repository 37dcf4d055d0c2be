import { setErrorHandler } from "@rostrum/api";
import { Button, Sheet } from "@rostrum/ui";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { describePlanLimit } from "../../utils/planTexts";
import UpgradeOffer from "./UpgradeOffer";

/** Holds every request that gets a 402 behind one sheet, and resends them after the plan changes. */
export default function UpgradePrompt() {
  const { t } = useTranslation("billing");
  const sheetRef = useRef(null);
  const resolversRef = useRef([]);
  const hasPlanChangedRef = useRef(false);
  const [details, setDetails] = useState(null);

  useEffect(
    () =>
      setErrorHandler("plan_limit", (error) => {
        if (resolversRef.current.length === 0) {
          hasPlanChangedRef.current = false;
          setDetails(error.details);
          sheetRef.current.open();
        }
        return new Promise((resolve) => resolversRef.current.push(resolve));
      }),
    [],
  );

  function handleClose() {
    resolversRef.current
      .splice(0)
      .forEach((resolve) => resolve(hasPlanChangedRef.current));
  }

  function handleFinish(account) {
    hasPlanChangedRef.current =
      Boolean(account) && account.plan !== details.plan;
    // A purchase can settle after sign-out has unmounted the sheet.
    return sheetRef.current?.close();
  }

  return (
    <Sheet
      ref={sheetRef}
      onClose={handleClose}
      {...(details && describePlanLimit(details))}
    >
      {details?.isOwner && details.requiredPlan ? (
        <UpgradeOffer
          requiredPlanId={details.requiredPlan}
          onFinish={handleFinish}
        />
      ) : (
        <Button label={t("prompt.acknowledge")} onPress={handleFinish} />
      )}
    </Sheet>
  );
}
