import { fieldsOf, layoutUnder, NO_HEADER } from "@/domain/imports/layout";
import { findTable } from "@/domain/imports/readRows";
import { tidy, TOP_ROWS, type Cell } from "@/domain/imports/sheet";
import { ChoiceField } from "@/ui/ChoiceField";
import type { ImportSource } from "../hooks/useImportSource";
import { Foldout } from "./Foldout";

const NO_COLUMN = "none";

const glimpse = (cell: Cell = "") => tidy(String(cell).slice(0, 80));

type ColumnMatchProps<Row> = { source: ImportSource<Row> };

export function ColumnMatch<Row>({ source }: ColumnMatchProps<Row>) {
  const { shape, table, setTable, reading } = source;
  const { sheet, headerAt, columns } = table;
  const sheets = source.spreadsheet?.sheets ?? [];
  const titles = sheet.rows[headerAt]?.cells;
  const samples = sheet.rows[headerAt + 1]?.cells ?? [];
  const columnChoices = (titles ?? samples).map((_, at) => ({
    id: String(at),
    label: glimpse(titles?.[at]) || `Column ${at + 1}`,
    detail: glimpse(samples[at]),
  }));
  const headerChoices = sheet.rows.slice(0, TOP_ROWS).map(({ line, cells }, at) => ({
    id: String(at),
    label: `Line ${line}`,
    detail: glimpse(cells.filter(Boolean).join(", ")),
  }));
  const used = fieldsOf(shape).flatMap(([name]) =>
    columns[name].map((at) => columnChoices[at]?.label),
  );

  return (
    <>
      {sheets.length > 1 && (
        <ChoiceField
          label="Sheet"
          choices={sheets.map(({ name }) => ({ id: name, label: name }))}
          value={sheet.name}
          onChange={(id) =>
            setTable(
              findTable(
                shape,
                sheets.filter(({ name }) => name === id),
              ),
            )
          }
        />
      )}
      <Foldout
        key={sheet.name}
        title="Columns"
        summary={used.length > 0 ? `Reading ${used.join(", ")}` : "None is matched yet"}
        startsOpen={reading.obstacles.length > 0}
      >
        <ChoiceField
          label="Header row"
          choices={[{ id: String(NO_HEADER), label: "No header" }, ...headerChoices]}
          value={String(headerAt)}
          onChange={(id) => setTable({ sheet, ...layoutUnder(shape, sheet.rows, Number(id)) })}
        />
        {fieldsOf(shape).map(([name, { label, needed }]) => (
          <ChoiceField
            key={name}
            label={`${label} column`}
            choices={[...(needed ? [] : [{ id: NO_COLUMN, label: "None" }]), ...columnChoices]}
            value={columns[name].join() || NO_COLUMN}
            onChange={(id) => {
              const chosen = id === NO_COLUMN ? [] : [Number(id)];
              setTable({ ...table, columns: { ...columns, [name]: chosen } });
            }}
          />
        ))}
      </Foldout>
    </>
  );
}
