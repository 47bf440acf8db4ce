import TextField from './TextField';

/** A TextField for a whole number of mAh. */
export default function MahField(props) {
  return <TextField unit="mAh" keyboardType="number-pad" {...props} />;
}
