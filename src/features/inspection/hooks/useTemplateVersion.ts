import { useEffect } from "react";
import type { TemplateVersion } from "@/domain/template";
import { useMe } from "@/stores/useSessionStore";
import { needTemplate, useTemplatesStore } from "@/stores/useTemplatesStore";

export function useTemplateVersion(id: string | undefined): TemplateVersion | undefined {
  const { orgId } = useMe();
  useEffect(() => {
    if (id) needTemplate(orgId, id);
  }, [orgId, id]);
  return useTemplatesStore(({ versions }) => versions[id ?? ""]);
}
