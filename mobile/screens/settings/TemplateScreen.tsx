import { LIMITS, latinDigits, templateBodyField, templateTitleField } from '@clinic/core';
import isMatch from 'lodash/isMatch';
import { useCallback, useEffect, useState } from 'react';
import { z } from 'zod';

import { Card } from '@/components/Card';
import { FormField } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { useTemplates } from '@/hooks/clinic';
import { useWorkspace } from '@/hooks/session';
import { useAction } from '@/hooks/useAction';
import { useFormAction } from '@/hooks/useFormAction';
import { useNewId } from '@/hooks/useNewId';
import type { TemplateDraft } from '@/services/local/deviceState';
import { publishTemplate, setTemplateActive } from '@/services/ownerActions';
import { keepTemplateDraft } from '@/services/unfinished';
import { requireOwner } from '@/stores/signIn';

import type { SettingsScreenProps } from '../routes';
import { FormPage } from '../shared/FormPage';
import { LEGAL_REVIEW_NOTE, isStarterWording } from '../shared/templateSummary';

const schema = z.object({
  title: templateTitleField,
  body: templateBodyField,
  validityMonths: z
    .string()
    .transform((typed) =>
      typed.trim() ? Number(latinDigits(typed).replace(/months?\s*$/i, '')) : null,
    )
    .refine(
      (months) =>
        months === null ||
        (Number.isInteger(months) && months >= 1 && months <= LIMITS.validityMonths),
      `Enter whole months from 1 to ${LIMITS.validityMonths}, or leave it empty.`,
    ),
});

export function TemplateScreen({
  route: {
    params: { templateId },
  },
}: SettingsScreenProps<'Template'>) {
  const workspace = useWorkspace();
  const previous = useTemplates().find(({ id }) => id === templateId);
  const id = useNewId();
  const [draft] = useState(workspace.records.snapshot.state.templateDraft);
  const resumed = draft?.previousId === templateId ? draft.typed : null;
  const keep = useCallback(
    (typed: TemplateDraft | null) =>
      keepTemplateDraft(workspace, typed && { previousId: templateId, typed }),
    [workspace, templateId],
  );

  const form = useFormAction({
    schema,
    initial: resumed ?? {
      title: previous?.title ?? '',
      body: previous?.body ?? '',
      validityMonths: String(previous?.validityMonths ?? ''),
    },
    async work(wording) {
      if (!previous || !isMatch(previous, wording))
        await publishTemplate(requireOwner(), { id, ...wording }, previous);
      keep(null);
    },
  });
  const { control, subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) }),
    [subscribe, keep],
  );

  const toggle = useAction(
    async () => previous && setTemplateActive(requireOwner(), previous.id, !previous.active),
  );

  return (
    <FormPage
      form={{ ...form, dirty: form.dirty || !!resumed }}
      onDiscard={() => keep(null)}
      title={previous ? 'Edit template' : 'New template'}
    >
      {previous && isStarterWording(previous) && (
        <Notice message={LEGAL_REVIEW_NOTE} tone="caution" />
      )}
      <FormField control={control} label="Title" name="title" />
      <FormField
        control={control}
        hint={
          previous &&
          `A change is saved as version ${previous.version + 1}. Signed consents keep their own wording.`
        }
        label="Wording"
        multiline
        name="body"
        style={{ height: 320 }}
      />
      <FormField
        control={control}
        hint="Leave it empty for consents with no end date."
        inputMode="numeric"
        label="Valid for (months)"
        name="validityMonths"
      />
      {previous && (
        <Card footer="A retired template can’t be signed. Consents already signed on it stay valid.">
          <Row
            onPress={toggle.run}
            title={previous.active ? 'Retire template' : 'Use this template again'}
            tone={previous.active ? 'danger' : 'action'}
            trailing={null}
          />
        </Card>
      )}
      <Notice message={toggle.error} />
    </FormPage>
  );
}
