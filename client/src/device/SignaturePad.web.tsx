import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';
import Drawing, { type PointGroup } from 'signature_pad';
import { colors } from '@/constants/theme';
import type { PadProps } from './SignaturePad';

interface Size {
  width: number;
  height: number;
}

const MARGIN = 12;
const SHARPNESS = 2;
const pen = { penColor: colors.navy, minWidth: 1.2, maxWidth: 3 };

function boundsOf(strokes: PointGroup[]): Size & { x: number; y: number } {
  const points = strokes.flatMap((stroke) => stroke.points);
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs) - MARGIN, Math.min(...ys) - MARGIN];
  return { x, y, width: Math.max(...xs) + MARGIN - x, height: Math.max(...ys) + MARGIN - y };
}

/** Centres the strokes, and shrinks them if they would not fit. */
function fitted(strokes: PointGroup[], room: Size): PointGroup[] {
  const ink = boundsOf(strokes);
  const scale = Math.min(1, room.width / ink.width, room.height / ink.height);
  return strokes.map((stroke) => ({
    ...stroke,
    points: stroke.points.map((point) => ({
      ...point,
      x: room.width / 2 + (point.x - ink.x - ink.width / 2) * scale,
      y: room.height / 2 + (point.y - ink.y - ink.height / 2) * scale,
    })),
  }));
}

function paint(
  canvas: HTMLCanvasElement,
  drawing: Drawing,
  strokes: PointGroup[],
  room: Size,
): void {
  canvas.width = room.width * SHARPNESS;
  canvas.height = room.height * SHARPNESS;
  canvas.getContext('2d')?.scale(SHARPNESS, SHARPNESS);
  drawing.fromData(fitted(strokes, room));
}

function trimmedImage(strokes: PointGroup[]): string {
  const canvas = document.createElement('canvas');
  paint(canvas, new Drawing(canvas, pen), strokes, boundsOf(strokes));
  return canvas.toDataURL('image/png');
}

export function SignaturePad({ ref, label, onStroke }: PadProps): ReactNode {
  const element = useRef<HTMLCanvasElement>(null);
  const drawing = useRef<Drawing>(null);
  // As last drawn, so that a pad squeezed by the keyboard comes back to its full size.
  const strokes = useRef<PointGroup[]>([]);

  useEffect(() => {
    const canvas = element.current;
    if (!canvas) return;
    const pad = new Drawing(canvas, pen);
    drawing.current = pad;
    pad.addEventListener('endStroke', () => void (strokes.current = [...pad.toData()]));
    const watch = new ResizeObserver(() =>
      paint(canvas, pad, strokes.current, canvas.getBoundingClientRect()),
    );
    watch.observe(canvas);
    return () => {
      watch.disconnect();
      pad.off();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    clear: () => {
      strokes.current = [];
      drawing.current?.clear();
    },
    read: async () => (strokes.current.length > 0 ? trimmedImage(strokes.current) : null),
  }));

  return (
    <canvas ref={element} role="img" aria-label={label} onPointerDown={onStroke} style={fill} />
  );
}

const fill = { position: 'absolute', width: '100%', height: '100%', cursor: 'crosshair' } as const;
