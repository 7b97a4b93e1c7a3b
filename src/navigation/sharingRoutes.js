import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { IncidentBanner } from '../screens/activity/IncidentBanner';
import { LiveUpdates } from '../screens/activity/LiveUpdates';
import { SessionHistoryScreen } from '../screens/activity/SessionHistoryScreen';
import { DocumentPreviewScreen } from '../screens/documents/DocumentPreviewScreen';
import { PrintGuideScreen } from '../screens/documents/PrintGuideScreen';
import { LogDoseScreen } from '../screens/doses/LogDoseScreen';
import { MedicinesScreen } from '../screens/doses/MedicinesScreen';
import { ActiveLinksScreen } from '../screens/share/ActiveLinksScreen';
import { ShareComposerScreen } from '../screens/share/composer/ShareComposerScreen';
import { LinkReadyScreen } from '../screens/share/LinkReadyScreen';
import { NewSubjectPrompt } from '../screens/share/NewSubjectPrompt';
import { ShareScreen } from '../screens/share/ShareScreen';
import { TimesheetScreen } from '../screens/timesheet/TimesheetScreen';

export const shareTabRoutes = [
  { name: 'Share', component: ShareScreen },
  { name: 'LinkReady', component: LinkReadyScreen },
];

export const activityTabRoutes = [{ name: 'Activity', component: ActivityScreen }];

export const sharingRoutes = [
  { name: 'ShareComposer', component: ShareComposerScreen },
  { name: 'DocumentPreview', component: DocumentPreviewScreen },
  { name: 'PrintGuide', component: PrintGuideScreen },
  { name: 'SessionHistory', component: SessionHistoryScreen },
  { name: 'Timesheet', component: TimesheetScreen },
  { name: 'Medicines', component: MedicinesScreen },
  { name: 'LogDose', component: LogDoseScreen },
];

export const lapsedSharingRoutes = [{ name: 'ActiveLinks', component: ActiveLinksScreen }];

export const sharingBanners = [IncidentBanner, LiveUpdates, NewSubjectPrompt];
