// The format of each stored collection. A field added after version 1 has a default or is optional.
import { z } from 'zod';

import { AREA_COUNT, AREA_IDS, QUADRANTS } from '../domain/areas';
import { CARE_KINDS } from '../domain/care';
import { DAYS_PER_WEEK } from '../domain/days';
import { MILESTONE_DAY_COUNTS } from '../domain/milestones';
import { FACE_WEIGHTS } from '../domain/pacing';
import { MAX_PINNED_STAT_COUNT, STAT_IDS } from '../domain/pinnedStats';
import {
  AGE_BANDS,
  BRUSH_TYPES,
  DEFAULT_PLAN,
  PACING_MODES,
  TARGET_SEC_RANGE,
} from '../domain/plan';
import { HAPTIC_STRENGTHS, ICON_IDS, LANGUAGES, SOUND_IDS, THEMES } from '../domain/preferences';
import {
  BRUSH_INTERVAL_DAYS_RANGE,
  DEFAULT_REMINDERS,
  DENTIST_INTERVAL_MONTHS_RANGE,
} from '../domain/reminders';
import { LATE_DAY_START_HOUR, TIMES_OF_DAY } from '../domain/timesOfDay';

const MAX_UTC_OFFSET_MIN = 18 * 60;

export const timestampSchema = z.iso.datetime({ offset: true });

const idSchema = z.string().min(1);
const dateSchema = z.iso.date();
const countSchema = z.int().nonnegative();
const dayStartHourSchema = z.literal([0, LATE_DAY_START_HOUR]);

function createRangeSchema({ minimum, maximum }) {
  return z.int().min(minimum).max(maximum);
}

const sessionSchema = z.object({
  id: idSchema,
  startedAt: timestampSchema,
  utcOffsetMin: z.int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
  // Absent in version 1. upgradeHistory sets it.
  dayStartHour: dayStartHourSchema.optional(),
  durationSec: countSchema,
  targetSec: z.int().positive(),
  completed: z.boolean(),
  flossed: z.boolean(),
  areasDone: countSchema.max(AREA_COUNT),
  unfinishedAreaIds: z.array(z.enum(AREA_IDS)).nullable().default(null),
  source: z.enum(['app', 'manual', 'health']),
  healthSampleId: z.string().nullable().default(null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const reminderSchema = z.object({ enabled: z.boolean(), scheduledIds: z.array(z.string()) });
const dailyReminderSchema = reminderSchema.extend({ time: z.iso.time({ precision: -1 }) });

export const SCHEMAS = {
  // Without a JIT, uncompiled validation of a long history takes most of the launch time.
  sessions: z.compile(z.array(sessionSchema)),

  flossDates: z.array(dateSchema),

  achievements: z.array(
    z.object({
      id: idSchema,
      category: z.enum(['milestone', 'active_days', 'streak', 'floss', 'special']),
      threshold: z.int().positive(),
      unlockedAt: timestampSchema,
      seen: z.boolean(),
    }),
  ),

  milestones: z.array(
    z.object({ dayCount: z.literal(MILESTONE_DAY_COUNTS), date: dateSchema, seen: z.boolean() }),
  ),

  careRecords: z.array(
    z.object({
      id: idSchema,
      kind: z.enum(CARE_KINDS),
      date: dateSchema,
      note: z.string().nullable().default(null),
      // True for onboarding's default brush date, which the user did not enter.
      isAssumed: z.boolean().optional(),
    }),
  ),

  dentistAppointment: z.object({ date: dateSchema.nullable() }),

  plan: z.object({
    targetSec: createRangeSchema(TARGET_SEC_RANGE),
    pacing: z.enum(PACING_MODES),
    areaWeights: z.array(z.literal(Object.values(FACE_WEIGHTS))).length(AREA_COUNT),
    startQuadrantId: z.enum(QUADRANTS.map(({ id }) => id)).default(DEFAULT_PLAN.startQuadrantId),
    brushType: z.enum(BRUSH_TYPES).default(DEFAULT_PLAN.brushType),
    ageBand: z.enum(AGE_BANDS),
    braces: z.boolean(),
    sensitiveGums: z.boolean(),
    flossGoal: z.enum(['none', 'daily']),
    brushingTimes: z.array(z.enum(TIMES_OF_DAY)).min(1),
  }),

  reminders: z.object({
    morning: dailyReminderSchema,
    afternoon: dailyReminderSchema,
    evening: dailyReminderSchema,
    floss: dailyReminderSchema.default(DEFAULT_REMINDERS.floss),
    brush_replace: reminderSchema.extend({
      intervalDays: createRangeSchema(BRUSH_INTERVAL_DAYS_RANGE),
    }),
    dentist: reminderSchema.extend({
      intervalMonths: createRangeSchema(DENTIST_INTERVAL_MONTHS_RANGE),
    }),
  }),

  pinnedStats: z.array(
    z.object({ statId: z.enum(STAT_IDS), position: countSchema.lt(MAX_PINNED_STAT_COUNT) }),
  ),

  preferences: z.object({
    theme: z.enum(THEMES),
    language: z.enum(LANGUAGES).nullable(),
    soundId: z.enum(SOUND_IDS),
    haptics: z.enum(HAPTIC_STRENGTHS),
    spokenGuidance: z.boolean(),
    iconId: z.enum(ICON_IDS),
    dayStartHour: dayStartHourSchema,
    healthSyncEnabled: z.boolean(),
    lastHealthImportAt: timestampSchema.nullable(),
    onboarded: z.boolean(),
  }),

  // Deleted sessions whose samples may still be in Apple Health. `id` is the session id.
  healthQueue: z.array(
    z.object({ id: idSchema, startedAt: timestampSchema, healthSampleId: z.string().nullable() }),
  ),

  // The `startedAt` of deleted sessions, which an import must not add again.
  healthDeletedStarts: z.array(timestampSchema),

  // `isDenied` is true when sync is off because write access was refused or revoked.
  healthAccess: z.object({ isDenied: z.boolean() }),

  entitlement: z.object({
    pro: z.boolean(),
    productId: z.string().nullable(),
    expiresAt: timestampSchema.nullable(),
    // The time of the last successful check.
    lastCheckedAt: timestampSchema.nullable(),
    lastCheckFailed: z.boolean().default(false),
    // True once an earlier entitlement of this installation had `pro`.
    wasPro: z.boolean().default(false),
  }),

  // The figures last sent to the widgets. Only the App Group holds the snapshot's `entries`.
  widgetSnapshot: z.object({
    currentStreak: countSchema,
    todayCount: countSchema,
    todayFlossed: z.boolean(),
    last7: z.array(countSchema).length(DAYS_PER_WEEK),
    updatedAt: timestampSchema.nullable(),
  }),

  // State that belongs to one installation and must survive a relaunch.
  installation: z.object({
    dismissedGapDate: dateSchema.nullable(),
    // The press of "Already done" on notification `id` that Home has yet to log.
    donePress: z.object({ id: z.string(), pressedAt: timestampSchema }).nullable().default(null),
    openedSummaryDate: dateSchema.nullable(),
    purchasePendingAt: timestampSchema.nullable(),
    timeZoneChangedAt: timestampSchema.nullable(),
  }),

  // Corrupt collections that the user has not acknowledged. A count is null when it is unknown.
  damageReports: z.array(
    z.object({
      collectionName: z.string(),
      backupKey: z.string(),
      keptCount: countSchema.nullable(),
      lostCount: countSchema.nullable(),
    }),
  ),
};
