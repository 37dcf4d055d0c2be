import { IconButton, MenuSheet } from "@rostrum/ui";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

/** A header's "More actions" button and the `MenuSheet` that it opens, which receives the other props. */
export default function MoreActionsMenu({ isDisabled, ...menuProps }) {
  const { t } = useTranslation("common");
  const menuRef = useRef(null);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t("moreActions")}
        isDisabled={isDisabled}
        onPress={() => menuRef.current.open()}
      />
      <MenuSheet ref={menuRef} titleVariant="subtitle" {...menuProps} />
    </>
  );
}
