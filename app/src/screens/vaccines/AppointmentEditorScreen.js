import {
  UNPLANNED,
  appointmentInput,
  appointmentPosts,
  clinicIdOf,
  dosePosts,
} from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { Card, ChildLine, DateField, EditorScreen, TimeField } from '../../components/index.js';
import { useClinicChoice } from '../../hooks/useClinics.js';
import { useToday } from '../../hooks/useClock.js';
import { useEditor } from '../../hooks/useEditor.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';
import { useSaveDoses } from '../../hooks/useVaccinations.js';
import { ClinicField } from '../clinics/index.js';
import { DoseChecklist } from './DoseChecklist.js';
import { useVaccineWords } from './useVaccineWords.js';

/** Plans or moves its route's `doses`, which are as they were seen, from a `date` and `time`. */
export const AppointmentEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const today = useToday();
  const field = useFieldWords('dose');
  const words = useVaccineWords();
  const save = useSaveDoses();
  const withClinic = useClinicChoice();
  const { doses, date = null, time = null } = route.params;
  const isBooked = doses.some(({ plannedOn }) => plannedOn);
  const editor = useEditor({
    schema: appointmentInput,
    values: {
      plannedOn: date,
      plannedTime: time,
      clinicId: clinicIdOf(doses),
      newClinicName: '',
      ticked: doses.map(({ key }) => key),
    },
    save: async (form) => save(appointmentPosts(doses, await withClinic(form))),
  });
  const deletion = isBooked && {
    title: t('vaccines.unplan'),
    question: t('vaccines.unplanQuestion'),
    message: t('vaccines.unplanMessage', { doses: words.doses(doses) }),
    remove: () => save(doses.flatMap((dose) => dosePosts(dose, UNPLANNED))),
  };

  return (
    <EditorScreen
      title={isBooked ? t('vaccines.changePlan') : t('vaccines.planOne')}
      editor={editor}
      deletion={deletion}
    >
      <ChildLine />
      <Card>
        <DateField {...field('plannedOn')} min={today} />
        <TimeField {...field('plannedTime')} isOptional />
        <ClinicField />
      </Card>
      <Card>
        <DoseChecklist
          label={t('vaccines.toBeGiven')}
          hint={isBooked && doses.length > 1 ? t('vaccines.untickedStay') : undefined}
          doses={doses}
          dateName="plannedOn"
        />
      </Card>
    </EditorScreen>
  );
};
