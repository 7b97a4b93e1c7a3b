import { Header } from '../../components';
import { recordLists } from '../../data/recordLists';
import { RecordList } from './RecordList';

export function RecordListScreen({ navigation, route }) {
  const list = recordLists[route.params.listKey];
  return (
    <RecordList list={list} header={<Header title={list.title} onBack={navigation.goBack} />} />
  );
}
