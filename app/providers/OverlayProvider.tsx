import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { requireContext } from '@/app/utils/requireContext';
import { useSession } from './SessionProvider';

/** Resolves to the value passed to `closeOverlay`, or to undefined when the overlay is dismissed. */
type ShowOverlay = <Result = undefined>(
  renderOverlay: (closeOverlay: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

interface Overlay {
  id: number;
  content: ReactNode;
  dismissOverlay: () => void;
}

const OverlayContext = createContext<ShowOverlay | null>(null);

/**
 * Draws sheets and the image viewer above the navigator. They are views, not native modals: iOS
 * refuses to present a picker or share sheet while a modal is closing.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const nextId = useRef(0);
  const topOverlay = overlays.at(-1);
  const userId = useSession().user?.id;

  const showOverlay = useCallback<ShowOverlay>((renderOverlay) => {
    Keyboard.dismiss();
    const id = nextId.current++;
    return new Promise((resolve) => {
      function closeOverlay(result?: Parameters<typeof resolve>[0]): void {
        setOverlays((current) => current.filter((overlay) => overlay.id !== id));
        resolve(result);
      }
      const overlay = {
        id,
        content: renderOverlay(closeOverlay),
        dismissOverlay: (): void => closeOverlay(),
      };
      setOverlays((current) => [...current, overlay]);
    });
  }, []);

  // An overlay can show private data, so none outlives its session.
  useEffect(() => (userId ? () => setOverlays([]) : undefined), [userId]);

  useEffect(() => {
    if (!topOverlay || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      topOverlay.dismissOverlay();
      return true;
    });
    return () => subscription.remove();
  }, [topOverlay]);

  return (
    <OverlayContext value={showOverlay}>
      <View
        collapsable={false}
        aria-hidden={topOverlay !== undefined}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
      {overlays.map((overlay) => (
        <View
          key={overlay.id}
          collapsable={false}
          aria-hidden={overlay !== topOverlay}
          onAccessibilityEscape={overlay.dismissOverlay}
          style={StyleSheet.absoluteFill}
        >
          {overlay.content}
        </View>
      ))}
    </OverlayContext>
  );
}

export function useOverlay(): ShowOverlay {
  return requireContext(use(OverlayContext), 'OverlayProvider');
}
