// Editing "this and following events" ends a calendar's series and starts another with a new id.
// Events here are `{ seriesId, calendarId, title, day, repeats, isDetached }`, earliest first.

const overlap = (first, second) =>
  first[0].day <= second.at(-1).day && second[0].day <= first.at(-1).day;

/**
 * Picks out the events of a series, `{ id, calendarId, title, laterIds?, namesakeIds? }`, and of
 * those that took over from it. Gives them with the series as it now stands. A namesake is one with
 * the same title that was seen running alongside, such as another group's "Tennis".
 */
export function followSeries(series, events) {
  const ids = [series.id, ...(series.laterIds ?? [])];
  const namesakeIds = [...(series.namesakeIds ?? [])];
  const eventsOf = (id) => events.filter(({ seriesId }) => seriesId === id);
  const { calendarId, title } =
    events.findLast(({ seriesId, repeats }) => repeats && ids.includes(seriesId)) ?? series;
  const alike = events.filter((event) => event.calendarId === calendarId && event.title === title);

  for (const { seriesId, repeats } of alike) {
    if (!repeats || ids.includes(seriesId) || namesakeIds.includes(seriesId)) continue;
    const isAlongside = ids
      .map(eventsOf)
      .some((own) => own.length > 0 && overlap(own, eventsOf(seriesId)));
    (isAlongside ? namesakeIds : ids).push(seriesId);
  }

  // iOS may give an occurrence that was changed an id of its own, with no link to its series.
  const isStray = (event) =>
    event.isDetached && alike.includes(event) && !namesakeIds.includes(event.seriesId);
  return {
    series: { id: series.id, calendarId, title, laterIds: ids.slice(1), namesakeIds },
    events: events.filter((event) => ids.includes(event.seriesId) || isStray(event)),
  };
}
