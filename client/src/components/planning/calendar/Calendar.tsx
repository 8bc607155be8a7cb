import { type ReactNode, useMemo } from 'react';
import { type GestureResponderEvent, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { momentAt, snap } from './axis';
import { CrewHeading } from './CrewHeading';
import { type CellContext, DayCell } from './DayCell';
import { followsDrag, type MovableJob, type Slot } from './drag';
import { DragSource } from './DragSource';
import { Ghost, type Proposal } from './Ghost';
import { columnAt, CREW_HEIGHT, GUTTER, layOutGrid } from './grid';
import { GridLines } from './GridLines';
import { TimeScale } from './TimeScale';
import { gripAt, useDropZone } from './useDropZone';
import { useFraming } from './useFraming';
import { useViewport } from './useViewport';

interface CalendarProps extends CellContext {
  days: string[];
  proposal: Proposal | null;
  onDrop(job: MovableJob, slot: Slot): void;
  onHold(job: MovableJob): void;
  onEmptySlot(slot: Omit<Slot, 'durationMin'>): void;
  onPerson(personId: string): void;
}

export function Calendar({
  days,
  proposal,
  onDrop,
  onHold,
  onEmptySlot,
  onPerson,
  ...cell
}: CalendarProps): ReactNode {
  const { crew, jobs, now, zone } = cell.situation;
  const [viewport, { frameRef, acrossRef, downRef, onLayout, onScrollAcross, onScrollDown }] =
    useViewport();
  // The compiler leaves this unmemoised, and each step of a scroll would redraw every block.
  const grid = useMemo(
    () => layOutGrid({ crew, jobs, zone }, days, viewport.width),
    [crew, jobs, zone, days, viewport.width],
  );
  useDropZone(grid, viewport);

  useFraming(grid, viewport, cell.situation, proposal?.slot.plannedStart);

  const { drawn } = viewport;
  const bands = grid.bands.filter(
    ({ top, height }) => top < drawn.bottom && top + height > drawn.top,
  );
  const columns = grid.columns
    .map((column, index) => ({ column, left: index * grid.columnWidth, width: grid.columnWidth }))
    .filter(({ left, width }) => left < drawn.right && left + width > drawn.left);

  const pressEmpty = ({ nativeEvent }: GestureResponderEvent): void => {
    const { x, y } = viewport.inGrid({ x: nativeEvent.pageX, y: nativeEvent.pageY });
    const technicianId = columnAt(grid, x)?.person.id;
    const plannedStart = new Date(snap(momentAt(grid.bands, y), Math.floor)).toISOString();
    if (technicianId && !followsDrag()) onEmptySlot({ technicianId, plannedStart });
  };

  return (
    <Card grow style={styles.card}>
      <View ref={frameRef} testID="calendar" onLayout={onLayout} style={styles.frame}>
        <ScrollView
          horizontal
          ref={acrossRef}
          onScroll={onScrollAcross}
          scrollEventThrottle={1}
          bounces={false}
        >
          <View style={{ width: grid.width }}>
            <View style={styles.crew}>
              {columns.map((place) => (
                <CrewHeading
                  key={place.column.person.id}
                  {...place}
                  bands={grid.bands}
                  absences={cell.situation.absences}
                  onPress={onPerson}
                />
              ))}
            </View>
            <ScrollView
              ref={downRef}
              tabIndex={0}
              onScroll={onScrollDown}
              scrollEventThrottle={1}
              bounces={false}
              style={styles.hours}
            >
              <DragSource
                gripAt={(origin) => gripAt(grid, viewport.inGrid(origin))}
                onDrop={onDrop}
                onHold={onHold}
              >
                <View collapsable={false} style={{ height: grid.height }}>
                  <Pressable
                    aria-hidden
                    tabIndex={-1}
                    onPress={pressEmpty}
                    style={StyleSheet.absoluteFill}
                  />
                  <GridLines grid={grid} />
                  {columns.flatMap((place) =>
                    bands.map((band) => (
                      <DayCell
                        key={place.column.person.id + band.day}
                        {...place}
                        {...cell}
                        band={band}
                      />
                    )),
                  )}
                  <Ghost grid={grid} proposal={proposal} />
                </View>
              </DragSource>
            </ScrollView>
          </View>
        </ScrollView>
      </View>
      <TimeScale bands={grid.bands} now={now} scrollY={viewport.scrollY} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  frame: { flex: 1, marginLeft: GUTTER, marginRight: 10 },
  crew: { height: CREW_HEIGHT },
  hours: { flexBasis: 0 },
});
