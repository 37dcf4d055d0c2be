import { ListGroup } from "@rostrum/ui";
import Archive from "lucide-react-native/icons/archive";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import {
  useArchiveClass,
  useDeleteClass,
  useRegenerateJoinCode,
} from "../../hooks/classes/useClassActions";
import ActionRow from "./ActionRow";
import ClassCodeCard from "./ClassCodeCard";
import ClassForm from "./ClassForm";

/** The form of an existing class, with its code and its archive and delete actions. */
export default function ClassSettings({ classRecord }) {
  const { t } = useTranslation("classes");
  const regeneration = useRegenerateJoinCode(classRecord);
  const archiving = useArchiveClass(classRecord);
  const deletion = useDeleteClass(classRecord);

  return (
    <ClassForm
      classRecord={classRecord}
      canDiscard={archiving.isPending || deletion.isPending}
    >
      <ClassCodeCard classRecord={classRecord} />
      <ListGroup>
        <ActionRow
          icon={RefreshCw}
          title={t("regenerate.action")}
          action={regeneration}
        />
        <ActionRow
          icon={Archive}
          title={t("archive.action")}
          action={archiving}
        />
        <ActionRow
          icon={Trash}
          title={t("delete.action")}
          color="danger"
          action={deletion}
        />
      </ListGroup>
    </ClassForm>
  );
}
