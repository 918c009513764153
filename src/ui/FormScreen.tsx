import type { ReactNode } from "react";
import type { AppError } from "@/domain/errors";
import { Button } from "./Button";
import { Notice } from "./Notice";
import { PushedScreen } from "./PushedScreen";

type FormScreenProps = {
  title: string;
  saveLabel: string;
  form: { submit: () => void; busy: boolean; error: AppError | null };
  children: ReactNode;
};

/** A form from useSchemaForm, with its button and any failure pinned at the foot. */
export function FormScreen({ title, saveLabel, form, children }: FormScreenProps) {
  return (
    <PushedScreen
      title={title}
      footer={
        <>
          <Notice message={form.error?.message} />
          <Button label={saveLabel} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      {children}
    </PushedScreen>
  );
}
