import { localDate, mediaKeyFor, type Entry, type Photo } from '@clinic/core';

import { reportError } from '../crashReports';
import { newId } from '../ids';
import { presentPatient } from '../patients/patientDetails';
import { saveWork } from '../saveWork';
import { findUnfinished, withUnfinished } from '../unfinished';
import type { Actor } from '../workspace';
import { filingUnder } from './areas';
import { editPhoto } from './correctPhoto';
import type { Shot } from './shots';

/** Saves the photo to the patient's open visit, or begins one with it, in a single write. */
export async function acceptShot({ workspace, staffId }: Actor, shot: Shot): Promise<void> {
  const { id, patientId, ghost } = shot;
  const mediaKey = mediaKeyFor('photo', patientId, id);
  const thumbKey = mediaKeyFor('thumb', patientId, id);
  const alignmentSoFar = await Promise.race([shot.alignment, Promise.resolve(null)]);

  await saveWork(
    workspace,
    patientId,
    (chart, snapshot) => {
      presentPatient(chart);
      if (chart.photos.some((photo) => photo.id === id)) return {};

      const now = workspace.clock.now();
      const open = findUnfinished(snapshot.state, 'visit', patientId, now);
      const visitId = open?.visitId ?? newId(workspace.device);
      const visit = { id: visitId, patientId, date: now.toISOString(), staffId, note: null };
      const newVisits: Entry<'visit'>[] = open ? [] : [{ type: 'visit', record: visit }];

      const { fields, newChips } = filingUnder(workspace, snapshot, shot.area);
      const record: Photo = {
        id,
        visitId,
        patientId,
        ...fields,
        mediaKey,
        thumbKey,
        width: shot.photo.width,
        height: shot.photo.height,
        capturedAt: shot.capturedAt,
        uploadState: 'pending',
        overlayUsedPhotoId: ghost && shot.ghostWasVisible ? ghost.id : null,
        alignment: alignmentSoFar,
        takenInError: null,
        neverForMarketing: false,
      };
      const openVisit = { kind: 'visit', patientId, visitId, day: localDate(now) } as const;
      return {
        create: [...newChips, ...newVisits, { type: 'photo', record }],
        state: withUnfinished(snapshot.state, openVisit, now),
      };
    },
    { [mediaKey]: shot.photo.bytes, [thumbKey]: shot.thumbnail },
  );

  if (alignmentSoFar) return;
  shot.alignment
    .then((alignment) => alignment && editPhoto(workspace, shot, { alignment }))
    .catch((error: unknown) => reportError(error, 'action'));
}
