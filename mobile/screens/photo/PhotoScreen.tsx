import { fitInside, formatDateTime, type Photo } from '@clinic/core';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Measured } from '@/components/Measured';
import { Notice } from '@/components/Notice';
import { Hero } from '@/components/States';
import { Text } from '@/components/Text';
import { ZoomPane, ZoomSurface, useZoom } from '@/components/Zoom';
import { useStaffName } from '@/hooks/clinic';
import { useAction } from '@/hooks/useAction';
import { undoTakenInError } from '@/services/photos/correctPhoto';
import { requireActor } from '@/stores/signIn';

import type { StaffScreenProps } from '../routes';
import { NeverForMarketingSwitch } from '../shared/NeverForMarketingSwitch';
import { WithChart } from '../shared/WithChart';
import { ChangeAreaDialog, TakenInErrorDialog } from './CorrectionDialogs';
import { Viewer } from './Viewer';
import { MissingFileNote, WholePhoto } from './WholePhoto';

const UPLOAD_STATES = { pending: 'Upload pending', uploaded: 'Uploaded', failed: 'Upload failed' };

function ZoomablePhoto({ photo }: { photo: Photo }) {
  const zoom = useZoom();
  return (
    <>
      <Measured>
        {(space) => (
          <ZoomSurface pane={fitInside(photo, space)} zoom={zoom}>
            <ZoomPane pane={fitInside(photo, space)} zoom={zoom}>
              <WholePhoto photo={photo} />
            </ZoomPane>
          </ZoomSurface>
        )}
      </Measured>
      <View className="absolute inset-x-2 top-1 items-center" pointerEvents="none">
        <MissingFileNote photo={photo} />
      </View>
    </>
  );
}

function PhotoDetails({ photo }: { photo: Photo }) {
  const staffName = useStaffName();
  const [dialog, setDialog] = useState<'area' | 'error' | null>(null);
  const close = () => setDialog(null);
  const undo = useAction(() => undoTakenInError(requireActor(), photo));
  const mark = photo.takenInError;
  return (
    <View className="gap-3 px-4">
      <Text className="text-center" tone="pale" variant="footnote">
        {`${formatDateTime(photo.capturedAt)} · ${UPLOAD_STATES[photo.uploadState]}`}
      </Text>
      <Notice
        message={
          mark &&
          `Taken in error: ${mark.reason}\n${staffName(mark.staffId)}, ${formatDateTime(mark.at)}`
        }
        tone="caution"
      />
      <Notice message={undo.error} />
      {!mark && (
        <View className="rounded-2xl bg-night-well">
          <NeverForMarketingSwitch night photo={photo} />
        </View>
      )}
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button
          icon="pricetag-outline"
          label="Change area"
          look="night"
          onPress={() => setDialog('area')}
          small
        />
        {mark ? (
          <Button
            icon="arrow-undo-outline"
            label="Undo mark"
            look="night"
            onPress={() => undo.run()}
            small
          />
        ) : (
          <Button
            icon="flag-outline"
            label="Taken in error"
            look="night"
            onPress={() => setDialog('error')}
            small
          />
        )}
      </View>
      {dialog === 'area' && <ChangeAreaDialog onClose={close} photo={photo} />}
      {dialog === 'error' && <TakenInErrorDialog onClose={close} photo={photo} />}
    </View>
  );
}

export const PhotoScreen = ({ route: { params } }: StaffScreenProps<'Photo'>) => (
  <WithChart night patientId={params.patientId}>
    {({ patient, photos }) => {
      const photo = photos.find(({ id }) => id === params.photoId);
      return (
        <Viewer
          controls={photo && <PhotoDetails photo={photo} />}
          patient={patient}
          title={photo?.area ?? 'Photo'}
        >
          {photo ? (
            <ZoomablePhoto photo={photo} />
          ) : (
            <Hero
              icon="image-outline"
              message="Go back to see this patient’s photos."
              night
              title="This photo isn’t here"
            />
          )}
        </Viewer>
      );
    }}
  </WithChart>
);
