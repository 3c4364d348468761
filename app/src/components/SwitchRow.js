import { Icon } from './Icon.js';
import { Row } from './Row.js';

/** A Row that turns something on or off. The whole row is the target. */
export const SwitchRow = ({ isOn, onChange, ...row }) => (
  <Row
    role="switch"
    aria-checked={isOn}
    end={
      <Icon
        name={isOn ? 'toggle-switch' : 'toggle-switch-off-outline'}
        tone={isOn ? 'blue' : 'border'}
        size={48}
      />
    }
    onPress={() => onChange(!isOn)}
    {...row}
  />
);
