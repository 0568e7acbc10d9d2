'use dom';

import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type Ref } from 'react';
import type {
  SerializedChanges,
  SurfaceCommand,
  SurfaceControl,
  SurfaceProps,
  SurfaceState,
} from './protocol';
import './surface.css';
import { SurfaceController } from './surfaceController';

const BODY_FONT_SIZE = 16;

type Props = SurfaceProps & { ref: Ref<SurfaceControl>; dom: DOMProps };

/** The editing surface. On a phone this module and its imports run inside a WebView. */
export default function EditorSurface(props: Props): ReactElement {
  const { ref, loadCount, mode, query, colors, fontScale } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [controller, setController] = useState<SurfaceController | null>(null);

  const loadMarkdown = useEffectEvent(() => props.loadMarkdown());
  const onChanges = useEffectEvent((changes: SerializedChanges) => props.onChanges(changes));
  const onStateChange = useEffectEvent((state: SurfaceState) => props.onStateChange(state));
  const getInitialOptions = useEffectEvent(() => ({ mode, labels: props.labels }));

  useEffect(() => {
    let createdController: SurfaceController | null = null;
    let isMounted = true;
    void loadMarkdown().then((markdown) => {
      const container = containerRef.current;
      if (!isMounted || !container) return;
      createdController = new SurfaceController({
        ...getInitialOptions(),
        container,
        markdown,
        onChanges: (changes) => void onChanges(changes),
        onStateChange: (state) => void onStateChange(state),
      });
      setController(createdController);
    });
    return () => {
      isMounted = false;
      createdController?.destroy();
      setController(null);
    };
  }, [loadCount]);

  useEffect(() => controller?.setMode(mode), [controller, mode]);
  useEffect(() => controller?.setQuery(query), [controller, query]);

  // Expo types every argument of an imperative call as `JSONValue`, so the typed control needs a cast.
  useDOMImperativeHandle(
    ref as Ref<DOMImperativeFactory>,
    () => ({ executeCommand: (command) => controller?.executeCommand(command as SurfaceCommand) }),
    [controller],
  );

  const colorProperties = Object.entries(colors).map(([name, color]) => [`--${name}`, color]);
  const style = { ...Object.fromEntries(colorProperties), fontSize: BODY_FONT_SIZE * fontScale };
  return <div ref={containerRef} className="editor-surface" style={style} />;
}
