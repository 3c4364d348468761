import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DetailsScreen, RecordGate, RoundButton } from '../../components/index.js';
import { useDeletion } from '../../hooks/useDeletion.js';
import { usePermission } from '../../hooks/useWrites.js';

const Details = ({ type, record, title, editor, editLabel, children }) => {
  const navigation = useNavigation();
  const may = usePermission(type);
  const deletion = useDeletion(type, record);
  const edit = () => navigation.navigate(editor, { id: record.id });

  return (
    <DetailsScreen
      {...{ type, record, title, deletion }}
      action={
        may('update', record) && <RoundButton icon="pencil" label={editLabel} onPress={edit} />
      }
    >
      {children(record)}
    </DetailsScreen>
  );
};

/** `children(record)` over the record's history, with its `editor` and Delete for those who may. */
export const RecordScreen = ({ type, id, ...details }) => {
  const { t } = useTranslation();
  const title = t(`records.${type}.name`);
  return (
    <RecordGate {...{ type, id, title }}>
      {(record) => <Details {...{ type, record, title }} {...details} />}
    </RecordGate>
  );
};
