import { PHOTO_REASONS, type Photo } from '@clinic/core';

import { ChoiceRow } from '@/components/Row';
import { toast } from '@/components/Toasts';
import { useAction } from '@/hooks/useAction';
import { saveWork } from '@/services/saveWork';
import { requireActor } from '@/stores/signIn';

/** A row for a `Card`. */
export function NeverForMarketingSwitch({ photo }: { photo: Photo }) {
  const mark = useAction(
    (neverForMarketing: boolean) =>
      saveWork(requireActor().workspace, photo.patientId, () => ({
        patch: [{ type: 'photo', recordId: photo.id, fields: { neverForMarketing } }],
      })),
    { onFail: toast.problem },
  );
  return (
    <ChoiceRow
      checked={photo.neverForMarketing}
      detail="Keeps this photo out of marketing exports, whatever the consent allows."
      kind="switch"
      onPress={() => mark.run(!photo.neverForMarketing)}
      title={PHOTO_REASONS.neverForMarketing}
    />
  );
}
