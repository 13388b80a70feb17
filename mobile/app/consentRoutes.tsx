import { ChooseTemplateScreen } from '@/screens/consent/ChooseTemplateScreen';
import { ConsentRecordScreen } from '@/screens/consent/ConsentRecordScreen';

import { StaffStack } from './staffStack';

export const consentRoutes = (
  <>
    <StaffStack.Screen component={ChooseTemplateScreen} name="ChooseTemplate" />
    <StaffStack.Screen component={ConsentRecordScreen} name="ConsentRecord" />
  </>
);
