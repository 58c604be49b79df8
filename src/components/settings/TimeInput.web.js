import { useEffect, useRef } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';
import { typography } from '../../styles/typography';
import { fieldBox } from '../Field';

const Input = (props) => createElement('input', props);

/** The browser's time input. It reports no value while half typed, so it keeps its own until it is left. */
export function TimeInput({ label, value, onChange }) {
  const input = useRef(null);
  useEffect(() => {
    if (document.activeElement !== input.current) input.current.value = value;
  }, [value]);

  return (
    <Input
      ref={input}
      type="time"
      aria-label={label}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      onBlur={({ target }) => (target.value = value)}
      style={[typography.body, fieldBox, { boxSizing: 'border-box', borderStyle: 'solid', maxWidth: '100%' }]}
    />
  );
}
