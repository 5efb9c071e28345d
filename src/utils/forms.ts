import type {ControllerFieldState, RefCallBack} from 'react-hook-form';

type TextController = {
  field: {
    value: string;
    ref: RefCallBack;
    onChange: (text: string) => void;
    onBlur: () => void;
  };
  fieldState: ControllerFieldState;
};

/** Connects the result of `useController` to a `TextField`. */
export function toTextFieldProps({field, fieldState}: TextController) {
  return {
    ref: field.ref,
    value: field.value,
    error: fieldState.error?.message,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
  };
}
