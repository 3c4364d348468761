import { FEED_KINDS, MINUTE_MS, SIDES, secondsOn } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../../hooks/useAttempt.js';
import { useCareActions } from '../../../hooks/useCareActions.js';
import { useLatestCare } from '../../../hooks/useCareEvents.js';
import { useNow } from '../../../hooks/useClock.js';
import { useCareWords } from '../useCareWords.js';
import { KindChoices } from './KindChoices.js';
import { StripChoice, StripRow } from './StripChoices.js';

const SideTimer = ({ feed, side, onPress }) => {
  const { t } = useTranslation();
  const { word, stopwatch } = useCareWords();
  const isRunning = Boolean(feed.timingSince) && feed.side === side;
  const seconds = secondsOn(side, feed, useNow(isRunning ? 1000 : MINUTE_MS));
  const name = word('side', side);

  return (
    <StripChoice
      isThird
      role="switch"
      isChosen={isRunning}
      icon={isRunning ? 'pause' : 'play'}
      title={
        isRunning || seconds > 0
          ? t('care.sideTime', { side: name, time: stopwatch(seconds) })
          : name
      }
      onPress={onPress}
    />
  );
};

export const FeedChoices = ({ feed }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ml } = useCareWords();
  const { update, tapSide } = useCareActions();
  const attempt = useAttempt();
  const hasAmount = feed.amountMl !== null;
  const lastMeasured = useLatestCare().feed.find(({ amountMl }) => amountMl !== null);
  const offered = hasAmount ? feed : lastMeasured;

  const typeAmount = () => navigation.navigate('CareEditor', { id: feed.id });
  const repeatAmount = () =>
    attempt(() =>
      update(feed, { amountMl: offered.amountMl, feedKind: feed.feedKind ?? offered.feedKind }),
    );

  return (
    <>
      <StripRow>
        {SIDES.map((side) => (
          <SideTimer
            key={side}
            feed={feed}
            side={side}
            onPress={() => attempt(() => tapSide(feed, side))}
          />
        ))}
        <StripChoice
          isThird
          isChosen={hasAmount}
          icon={hasAmount || !offered ? 'pencil' : 'plus'}
          title={offered ? ml(offered.amountMl) : t('records.careEvent.fields.amountMl')}
          onPress={hasAmount || !offered ? typeAmount : repeatAmount}
        />
      </StripRow>
      <KindChoices event={feed} name="feedKind" kinds={FEED_KINDS} />
    </>
  );
};
