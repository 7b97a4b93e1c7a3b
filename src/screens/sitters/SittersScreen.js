import { IconButton, TabHeader } from '../../components';
import { recordLists } from '../../data/recordLists';
import { RecordList } from '../records/RecordList';
import { usePhoneActions } from './usePhoneActions';

export function SittersScreen({ navigation }) {
  const getPhoneActions = usePhoneActions();

  function renderActions(sitter) {
    const buttons = getPhoneActions(sitter).map(({ label, ...action }) => (
      <IconButton key={label} {...action} />
    ));
    return buttons.length > 0 ? buttons : null;
  }

  return (
    <RecordList
      list={recordLists.sitters}
      header={<TabHeader title="Sitters" />}
      onOpenRecord={(sitter) => navigation.navigate('Sitter', { sitterId: sitter.id })}
      renderActions={renderActions}
    />
  );
}
