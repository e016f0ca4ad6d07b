import { useIsFocused } from 'expo-router';
import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';

type Cover = (layer: ReactNode) => void;

const CoverContext = createContext<Cover | null>(null);

/**
 * Lets a layer within a layer share its native modal. When two nested modals close together, iOS
 * dismisses only the upper one, and the other stays, empty, taking every touch.
 */
function Coverable({ children }: PropsWithChildren): ReactElement {
  const [above, cover] = useState<ReactNode>(null);
  return (
    <>
      <CoverContext value={cover}>{children}</CoverContext>
      {above ? (
        <View aria-modal collapsable={false} style={StyleSheet.absoluteFill}>
          <Coverable>{above}</Coverable>
        </View>
      ) : null}
    </>
  );
}

function Covering({ cover, children }: PropsWithChildren<{ cover: Cover }>): null {
  useLayoutEffect(() => cover(children), [cover, children]);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => cover(null);
  }, [cover]);
  return null;
}

interface ModalLayerProps {
  label: string;
  /** Android's back button, or Escape. */
  onClose: () => void;
  children: ReactNode;
}

/** Lies over the whole app, but steps aside while a link or an alert has opened another screen. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactElement {
  const focused = useIsFocused();
  const cover = use(CoverContext);
  if (cover) return <Covering cover={cover}>{children}</Covering>;
  // No native animation: iOS will not present one modal while another is still animating away.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      visible={focused}
      aria-label={label}
      onRequestClose={onClose}
    >
      {Platform.OS === 'ios' ? <Coverable>{children}</Coverable> : children}
    </Modal>
  );
}
