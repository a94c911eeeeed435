CREATE TYPE "public"."alert_event_state" AS ENUM('pending', 'sent', 'resolved');--> statement-breakpoint
CREATE TYPE "public"."alert_type" AS ENUM('rainSoon', 'frost', 'heat', 'wind', 'heavyRain');--> statement-breakpoint
CREATE TYPE "public"."delivery" AS ENUM('notification', 'liveActivity');--> statement-breakpoint
CREATE TABLE "alert_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"rule_key" bigint NOT NULL,
	"state" "alert_event_state" DEFAULT 'pending' NOT NULL,
	"triggered_for" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"value" double precision NOT NULL,
	"is_estimated" boolean NOT NULL,
	"is_in_window" boolean NOT NULL,
	"is_data_missing" boolean NOT NULL,
	"rain_profile" json,
	"sent_at" timestamp with time zone,
	"countdown_to" timestamp with time zone,
	"activity_token" text,
	"push_due_at" timestamp with time zone,
	"attempt_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"key" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "devices_key_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"id_hash" text NOT NULL,
	"push_token" text,
	"push_to_start_token" text,
	"last_contact_at" timestamp with time zone NOT NULL,
	CONSTRAINT "devices_id_hash_unique" UNIQUE("id_hash")
);
--> statement-breakpoint
CREATE TABLE "forecast_locations" (
	"key" text PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"forecast" json,
	"gusts" json,
	"forecast_due_at" timestamp with time zone NOT NULL,
	"gusts_due_at" timestamp with time zone,
	"evaluation_due_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"device_key" bigint NOT NULL,
	"id" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	CONSTRAINT "places_device_key_id_pk" PRIMARY KEY("device_key","id")
);
--> statement-breakpoint
CREATE TABLE "radar_state" (
	"is_singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"run" json,
	"run_time" timestamp with time zone,
	"evaluated_at" timestamp with time zone,
	"evaluation_due_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "request_budgets" (
	"provider" text PRIMARY KEY NOT NULL,
	"last_slot_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rules" (
	"key" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "rules_key_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"device_key" bigint NOT NULL,
	"id" text NOT NULL,
	"place_id" text NOT NULL,
	"type" "alert_type" NOT NULL,
	"threshold" double precision NOT NULL,
	"lead_minutes" integer,
	"delivery" "delivery" NOT NULL,
	"paused" boolean NOT NULL,
	"last_fired_at" timestamp with time zone,
	"location_key" text,
	"radar_cell_index" integer,
	CONSTRAINT "rules_device_key_id_unique" UNIQUE("device_key","id")
);
--> statement-breakpoint
ALTER TABLE "alert_events" ADD CONSTRAINT "alert_events_rule_key_rules_key_fk" FOREIGN KEY ("rule_key") REFERENCES "public"."rules"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_device_key_devices_key_fk" FOREIGN KEY ("device_key") REFERENCES "public"."devices"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rules" ADD CONSTRAINT "rules_location_key_forecast_locations_key_fk" FOREIGN KEY ("location_key") REFERENCES "public"."forecast_locations"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rules" ADD CONSTRAINT "rules_device_key_place_id_places_device_key_id_fk" FOREIGN KEY ("device_key","place_id") REFERENCES "public"."places"("device_key","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alert_events_rule_key_index" ON "alert_events" USING btree ("rule_key");--> statement-breakpoint
CREATE UNIQUE INDEX "alert_events_unresolved_rule_key_index" ON "alert_events" USING btree ("rule_key") WHERE "alert_events"."state" <> 'resolved';--> statement-breakpoint
CREATE INDEX "alert_events_push_due_at_index" ON "alert_events" USING btree ("push_due_at") WHERE "alert_events"."push_due_at" is not null;--> statement-breakpoint
CREATE INDEX "devices_last_contact_at_index" ON "devices" USING btree ("last_contact_at");--> statement-breakpoint
CREATE INDEX "forecast_locations_forecast_due_at_index" ON "forecast_locations" USING btree ("forecast_due_at");--> statement-breakpoint
CREATE INDEX "forecast_locations_gusts_due_at_index" ON "forecast_locations" USING btree ("gusts_due_at");--> statement-breakpoint
CREATE INDEX "forecast_locations_evaluation_due_at_index" ON "forecast_locations" USING btree ("evaluation_due_at");--> statement-breakpoint
CREATE INDEX "rules_location_key_index" ON "rules" USING btree ("location_key");--> statement-breakpoint
-- The frames of a run are compressed already.
ALTER TABLE "radar_state" ALTER COLUMN "run" SET STORAGE EXTERNAL;
