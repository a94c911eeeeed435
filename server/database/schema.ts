import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  doublePrecision,
  foreignKey,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { ALERT_EVENT_STATES, type RainProfile } from '../../core/alerts/firingPush';
import { ALERT_TYPES, DELIVERIES } from '../../core/alerts/rule';
import type { Forecast } from '../../core/forecast/forecast';
import type { GustForecast } from '../../core/forecast/gusts';
import type { RadarRun } from '../../core/radar/radarRun';
import { toIsoString, type Timestamp } from '../../core/time/duration';

/** A due time that sorts before all others, whatever the clock of the instance that reads it. */
export const DUE_IMMEDIATELY: Timestamp = 0;

const timestamp = customType<{ data: Timestamp; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: toIsoString,
  fromDriver: Date.parse,
});

export const alertType = pgEnum('alert_type', ALERT_TYPES);
export const delivery = pgEnum('delivery', DELIVERIES);
export const alertEventState = pgEnum('alert_event_state', ALERT_EVENT_STATES);

// A `key` is the server's own. The `id` of a place or rule is the phone's, unique per device only.

export const devices = pgTable(
  'devices',
  {
    key: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    /** SHA-256 of the device id, which is the device's credential. */
    idHash: text().notNull().unique('devices_id_hash_unique'),
    pushToken: text(),
    pushToStartToken: text(),
    lastContactAt: timestamp().notNull(),
  },
  (table) => [index().on(table.lastContactAt)],
);

export const places = pgTable(
  'places',
  {
    deviceKey: bigint({ mode: 'number' })
      .notNull()
      .references(() => devices.key, { onDelete: 'cascade' }),
    id: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.deviceKey, table.id] })],
);

/** The forecast cache. All places that round to the same coordinates share a row. */
export const forecastLocations = pgTable(
  'forecast_locations',
  {
    key: text().primaryKey(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    forecast: json().$type<Forecast>(),
    gusts: json().$type<GustForecast>(),
    forecastDueAt: timestamp().notNull(),
    /** Null unless `forecast` lacks gusts. */
    gustsDueAt: timestamp(),
    evaluationDueAt: timestamp().notNull(),
  },
  (table) => [
    index().on(table.forecastDueAt),
    index().on(table.gustsDueAt),
    index().on(table.evaluationDueAt),
  ],
);

export const rules = pgTable(
  'rules',
  {
    key: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    deviceKey: bigint({ mode: 'number' }).notNull(),
    id: text().notNull(),
    placeId: text().notNull(),
    type: alertType().notNull(),
    threshold: doublePrecision().notNull(),
    leadMinutes: integer(),
    delivery: delivery().notNull(),
    paused: boolean().notNull(),
    lastFiredAt: timestamp(),
    /** Set for an unpaused forecast rule. */
    locationKey: text().references(() => forecastLocations.key),
    /** Row-major index in the radar grid. Set for an unpaused rain rule within coverage. */
    radarCellIndex: integer(),
  },
  (table) => [
    unique('rules_device_key_id_unique').on(table.deviceKey, table.id),
    foreignKey({
      columns: [table.deviceKey, table.placeId],
      foreignColumns: [places.deviceKey, places.id],
    }).onDelete('cascade'),
    index().on(table.locationKey),
  ],
);

/** A rule's unresolved event is its firing state. The table is also the outbox for pushes. */
export const alertEvents = pgTable(
  'alert_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    ruleKey: bigint({ mode: 'number' })
      .notNull()
      .references(() => rules.key, { onDelete: 'cascade' }),
    state: alertEventState().notNull().default('pending'),
    triggeredFor: timestamp().notNull(),
    endsAt: timestamp().notNull(),
    value: doublePrecision().notNull(),
    isEstimated: boolean().notNull(),
    isInWindow: boolean().notNull(),
    isDataMissing: boolean().notNull(),
    rainProfile: json().$type<RainProfile>(),
    sentAt: timestamp(),
    countdownTo: timestamp(),
    activityToken: text(),
    /** When delivery next checks whether the event needs a push. Null: after its next change. */
    pushDueAt: timestamp(),
    /** Nonzero while a push is in flight or waits for its retry. */
    attemptCount: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.ruleKey),
    uniqueIndex('alert_events_unresolved_rule_key_index')
      .on(table.ruleKey)
      .where(sql`${table.state} <> 'resolved'`),
    index()
      .on(table.pushDueAt)
      .where(sql`${table.pushDueAt} is not null`),
  ],
);

/** One row: the newest radar run and the progress of the rain evaluation. */
export const radarState = pgTable('radar_state', {
  isSingleton: boolean().primaryKey().default(true),
  run: json().$type<RadarRun>(),
  runTime: timestamp(),
  evaluatedAt: timestamp(),
  evaluationDueAt: timestamp().notNull(),
});

export const requestBudgets = pgTable('request_budgets', {
  provider: text().primaryKey(),
  /** The time slot of the most recently scheduled request, on PostgreSQL's clock. */
  lastSlotAt: timestamp().notNull(),
});
