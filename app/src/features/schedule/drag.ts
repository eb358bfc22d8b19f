import type { Entry, Place } from '@icm/domain/schedule/week';
import { repeat, type Clock } from '@icm/domain/time/clock';
import { createContext, createRef, useSyncExternalStore } from 'react';
import { Animated, type FlatList, type View } from 'react-native';
import { Listeners } from '../../sync/listeners';
import { useProvided } from '../../ui/use-provided';

export interface Point {
  x: number;
  y: number;
}
type Box = Point & { width: number; height: number };

/** A cell, or a day alone, which leaves the assignee as it is. */
export type Target = Pick<Place, 'date'> & Partial<Place>;

const edgeWidth = 36;
const scrollStep = 12;
const frameMs = 30;

const boxOf = (view: View | null) =>
  new Promise<Box | undefined>((resolve) =>
    view
      ? view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height }))
      : resolve(undefined),
  );

const contains = (box: Box | undefined, { x, y }: Point) =>
  box !== undefined &&
  x >= box.x &&
  x <= box.x + box.width &&
  y >= box.y &&
  y <= box.y + box.height;

/** A hand overshoots, so anywhere beyond an edge counts as being at it. */
function scrollStepAt({ y, height }: Box, pointer: Point) {
  if (pointer.y < y + edgeWidth) return -scrollStep;
  return pointer.y > y + height - edgeWidth ? scrollStep : 0;
}

/** Follows the entry in hand outside React, so that moving it redraws only the cell beneath. */
export class Drag {
  readonly board = createRef<View>();
  /** The part of the board through which the cells scroll. */
  readonly viewport = createRef<View>();
  readonly scroller = createRef<FlatList>();
  readonly targets = new Map<View, Target>();
  readonly ghostPosition = new Animated.ValueXY();
  scrollTop = 0;
  entry?: Entry;
  over?: Target;
  /** A browser follows a drag with a click on what was dragged, which must not open it. */
  hasJustEnded = false;
  private pointer: Point = { x: 0, y: 0 };
  private readonly changes = new Listeners<void>();
  private stopFollowing?: () => void;

  constructor(private readonly clock: Clock) {}

  subscribe = (listener: () => void) => this.changes.add(listener);

  pickUp(entry: Entry, at: Point) {
    this.entry = entry;
    this.stopFollowing?.();
    this.stopFollowing = repeat(this.clock, frameMs, () => void this.follow());
    void this.moveTo(at).then(() => this.changes.tell());
  }

  async moveTo(at: Point) {
    this.pointer = at;
    const board = await boxOf(this.board.current);
    if (board) this.ghostPosition.setValue({ x: at.x - board.x, y: at.y - board.y });
  }

  letGo() {
    if (!this.entry) return;
    this.hasJustEnded = true;
    this.clock.after(0, () => (this.hasJustEnded = false));
    this.stopFollowing?.();
    this.entry = this.over = undefined;
    void this.changes.tell();
  }

  async targetAt(point: Point) {
    const isAmongCells = contains(await boxOf(this.viewport.current), point);
    // A cell that has scrolled out of sight still has a box.
    const candidates = [...this.targets].filter(
      ([, target]) => 'assignee_id' in target === isAmongCells,
    );
    const boxes = await Promise.all(candidates.map(([view]) => boxOf(view)));
    return candidates.find((_, index) => contains(boxes[index], point))?.[1];
  }

  private async follow() {
    const { pointer } = this;
    const [viewport, over] = [await boxOf(this.viewport.current), await this.targetAt(pointer)];
    if (!this.entry) return;
    // The strip of days lies above the cells, and aiming at it must not scroll them.
    const isOverDay = over && !('assignee_id' in over);
    const step = viewport && !isOverDay ? scrollStepAt(viewport, pointer) : 0;
    const offset = Math.max(0, this.scrollTop + step);
    if (step) this.scroller.current?.scrollToOffset({ offset, animated: false });
    if (over === this.over) return;
    this.over = over;
    await this.changes.tell();
  }
}

export interface Board {
  drag: Drag;
  mayMove: boolean;
  onDrop: (entry: Entry, target: Target) => void;
  onPress: (entry: Entry) => void;
}

export const BoardContext = createContext<Board | null>(null);
export const useBoard = () => useProvided(BoardContext);

export function useDragState<Value>(read: (drag: Drag) => Value) {
  const { drag } = useBoard();
  return useSyncExternalStore(drag.subscribe, () => read(drag));
}
