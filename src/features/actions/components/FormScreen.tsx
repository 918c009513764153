import type { ReactNode } from "react";
import type { AppError } from "@/domain/errors";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { PushedScreen } from "@/ui/PushedScreen";

type FormScreenProps = {
  title: string;
  saveLabel: string;
  form: { submit: () => void; busy: boolean; error: AppError | null };
  children: ReactNode;
};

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
