import { useEffect } from 'react';
import { View } from 'react-native';

import { AppMark } from '@/components/AppMark';
import { onPresenceChange } from '@/platform/presence';
import { protectScreen } from '@/platform/screenPrivacy';
import { reportError } from '@/services/crashReports';
import { dispatchAccess, useAccessStore } from '@/stores/access';

/** Hides an unlocked screen while the app is not in front, so the app switcher shows no patient. */
export function PrivacyCover() {
  useEffect(() => {
    protectScreen().catch((error: unknown) => reportError(error, 'action'));
    return onPresenceChange((presence) => dispatchAccess({ type: 'presenceChanged', presence }));
  }, []);

  const covered = useAccessStore(
    ({ presence, holder }) => presence !== 'active' && holder !== null,
  );
  if (!covered) return null;
  return (
    <View
      accessible
      accessibilityViewIsModal
      aria-label="Screen hidden"
      className="absolute inset-0 items-center justify-center bg-ground"
      role="img"
    >
      <AppMark size={120} />
    </View>
  );
}
