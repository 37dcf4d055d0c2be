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
  const regenerateMutation = useRegenerateJoinCode(classRecord);
  const archiveMutation = useArchiveClass(classRecord);
  const deleteMutation = useDeleteClass(classRecord);

  return (
    <ClassForm
      classRecord={classRecord}
      canDiscard={archiveMutation.isPending || deleteMutation.isPending}
    >
      <ClassCodeCard classRecord={classRecord} />
      <ListGroup>
        <ActionRow
          icon={RefreshCw}
          title={t("regenerate.action")}
          action={regenerateMutation}
        />
        <ActionRow
          icon={Archive}
          title={t("archive.action")}
          action={archiveMutation}
        />
        <ActionRow
          icon={Trash}
          title={t("delete.action")}
          color="danger"
          action={deleteMutation}
        />
      </ListGroup>
    </ClassForm>
  );
}
