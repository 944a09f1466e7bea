import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import {Keyboard, type TextInput} from 'react-native';

type InputRef = RefObject<TextInput | null>;

const FocusOrderContext = createContext<Set<InputRef> | null>(null);

/** Collects the text inputs inside it, in the order in which they mount. */
export function FocusOrderProvider({children}: {children: ReactNode}) {
  const [inputRefs] = useState(() => new Set<InputRef>());
  return <FocusOrderContext value={inputRefs}>{children}</FocusOrderContext>;
}

/** Returns a function that focuses the input after `inputRef`, or closes the keyboard. */
export function useFocusNextInput(inputRef: InputRef): () => void {
  const inputRefs = useContext(FocusOrderContext);

  useEffect(() => {
    inputRefs?.add(inputRef);
    return () => {
      inputRefs?.delete(inputRef);
    };
  }, [inputRefs, inputRef]);

  return function focusNextInput() {
    const orderedRefs = [...(inputRefs ?? [])];
    const nextInput = orderedRefs[orderedRefs.indexOf(inputRef) + 1]?.current;
    if (nextInput) {
      nextInput.focus();
    } else {
      Keyboard.dismiss();
    }
  };
}
