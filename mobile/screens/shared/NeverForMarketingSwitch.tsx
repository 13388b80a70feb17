import { PHOTO_REASONS, type Photo } from '@clinic/core';

import { ChoiceRow } from '@/components/Row';
import { toast } from '@/components/Toasts';
import { useAction } from '@/hooks/useAction';
import { editPhoto } from '@/services/photos/correctPhoto';
import { requireActor } from '@/stores/signIn';

export function NeverForMarketingSwitch({ photo, night }: { photo: Photo; night?: boolean }) {
  const mark = useAction(
    (neverForMarketing: boolean) =>
      editPhoto(requireActor().workspace, photo, { neverForMarketing }),
    { onFail: toast.problem },
  );
  return (
    <ChoiceRow
      checked={photo.neverForMarketing}
      detail="Keeps this photo out of marketing exports, whatever the consent allows."
      kind="switch"
      onPress={() => mark.run(!photo.neverForMarketing)}
      title={PHOTO_REASONS.neverForMarketing}
      tone={night ? 'white' : 'black'}
    />
  );
}
