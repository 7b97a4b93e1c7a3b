import { HomeScreen } from '../screens/home/HomeScreen';
import { QuickStartScreen } from '../screens/quickStart/QuickStartScreen';
import { ProfileScreen, RecordEditorScreen } from '../screens/records/RecordEditorScreen';
import { RecordListScreen } from '../screens/records/RecordListScreen';
import { SitterScreen } from '../screens/sitters/SitterScreen';
import { SittersScreen } from '../screens/sitters/SittersScreen';

export const homeTabRoutes = [{ name: 'Home', component: HomeScreen }];

export const sittersTabRoutes = [{ name: 'Sitters', component: SittersScreen }];

export const guideRoutes = [
  { name: 'RecordList', component: RecordListScreen },
  { name: 'RecordEditor', component: RecordEditorScreen },
  { name: 'Profile', component: ProfileScreen },
  { name: 'QuickStart', component: QuickStartScreen },
  { name: 'Sitter', component: SitterScreen },
];
