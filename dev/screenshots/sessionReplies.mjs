export const CHARGING_METER = { kwh: 28.4, powerKw: 92, batteryPercent: 64 };

export const getRelativeTime = minuteCount =>
  new Date(Date.now() + minuteCount * 60_000).toISOString();

/** Overrides fields of the sessions of each type. The revision makes the app ignore later pushes. */
export function editSessions(app, changesByType) {
  const editSession = session => ({
    ...session,
    ...changesByType[session.type],
    revision: Number.MAX_SAFE_INTEGER,
  });
  return app.editReplies(/^\/sessions/, body =>
    body.items
      ? { ...body, items: body.items.map(editSession) }
      : editSession(body),
  );
}
