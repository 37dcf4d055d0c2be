import { ListGroup, Section, Text, TextButton } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import PreviewRow from "./PreviewRow";

const VISIBLE_ROW_COUNT = 3;

/** The first few `rows` of a group. `children` follow them. */
export default function PreviewGroup({ group, rows, onShowAll, children }) {
  const { t } = useTranslation("roster");

  return (
    <Section title={t(`preview.heading.${group}`)}>
      {rows.length === 0 ? (
        <Text color="muted">{t("preview.noRows")}</Text>
      ) : (
        <ListGroup>
          {rows.slice(0, VISIBLE_ROW_COUNT).map((row) => (
            <PreviewRow
              key={row.lineNumber ?? row.id}
              group={group}
              row={row}
            />
          ))}
          {rows.length > VISIBLE_ROW_COUNT && (
            <TextButton
              label={t("preview.seeAll", { rowCount: rows.length })}
              onPress={() => onShowAll(group)}
            />
          )}
        </ListGroup>
      )}
      {children}
    </Section>
  );
}
