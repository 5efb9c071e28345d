import {Text} from 'components/Text';

/** An error that belongs to a group of fields. Renders nothing without a message. */
export function FieldError({message}: {message?: string}) {
  return message ? (
    <Text role="alert" variant="caption" color="accentText">
      {message}
    </Text>
  ) : null;
}
