-- A database at migration 0000, from pg_dump --inserts, without the job queue's schema. Do not edit.
-- Two devices have a frost rule that has fired: one was notified, the other has no push token.

CREATE SCHEMA drizzle;
CREATE TYPE public.alert_event_state AS ENUM (
    'pending',
    'sent',
    'resolved'
);
CREATE TYPE public.alert_type AS ENUM (
    'rainSoon',
    'frost',
    'heat',
    'wind',
    'heavyRain'
);
CREATE TYPE public.delivery AS ENUM (
    'notification',
    'liveActivity'
);
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.alert_events (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    rule_key bigint NOT NULL,
    state public.alert_event_state DEFAULT 'pending'::public.alert_event_state NOT NULL,
    triggered_for timestamp with time zone NOT NULL,
    ends_at timestamp with time zone NOT NULL,
    value double precision NOT NULL,
    is_estimated boolean NOT NULL,
    is_in_window boolean NOT NULL,
    is_data_missing boolean NOT NULL,
    rain_profile json,
    sent_at timestamp with time zone,
    countdown_to timestamp with time zone,
    activity_token text,
    push_due_at timestamp with time zone,
    attempt_count integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.devices (
    key bigint NOT NULL,
    id_hash text NOT NULL,
    push_token text,
    push_to_start_token text,
    last_contact_at timestamp with time zone NOT NULL
);
ALTER TABLE public.devices ALTER COLUMN key ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.devices_key_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.forecast_locations (
    key text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    forecast json,
    gusts json,
    forecast_due_at timestamp with time zone NOT NULL,
    gusts_due_at timestamp with time zone,
    evaluation_due_at timestamp with time zone NOT NULL
);
CREATE TABLE public.places (
    device_key bigint NOT NULL,
    id text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL
);
CREATE TABLE public.radar_state (
    is_singleton boolean DEFAULT true NOT NULL,
    run json,
    run_time timestamp with time zone,
    evaluated_at timestamp with time zone,
    evaluation_due_at timestamp with time zone NOT NULL
);
ALTER TABLE ONLY public.radar_state ALTER COLUMN run SET STORAGE EXTERNAL;
CREATE TABLE public.request_budgets (
    provider text NOT NULL,
    last_slot_at timestamp with time zone NOT NULL
);
CREATE TABLE public.rules (
    key bigint NOT NULL,
    device_key bigint NOT NULL,
    id text NOT NULL,
    place_id text NOT NULL,
    type public.alert_type NOT NULL,
    threshold double precision NOT NULL,
    lead_minutes integer,
    delivery public.delivery NOT NULL,
    paused boolean NOT NULL,
    last_fired_at timestamp with time zone,
    location_key text,
    radar_cell_index integer
);
ALTER TABLE public.rules ALTER COLUMN key ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.rules_key_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, '2ff9afb73cb783e9476d29310f6d0c8df4fdf13d62bd73a4b24903f9719a99f8', 1799517532831);
INSERT INTO public.alert_events VALUES ('f276ad1e-0a4f-4a69-be5c-292186ea5b02', 2, 'pending', '2027-04-12 02:00:00+00', '2027-04-12 07:00:00+00', -3, false, true, false, NULL, NULL, NULL, NULL, NULL, 0);
INSERT INTO public.alert_events VALUES ('921c7279-48e2-4fe4-bd0c-9f0eb2aae01a', 1, 'sent', '2027-04-12 02:00:00+00', '2027-04-12 07:00:00+00', -3, false, true, false, NULL, '2027-04-11 12:15:00+00', NULL, NULL, NULL, 0);
INSERT INTO public.devices OVERRIDING SYSTEM VALUE VALUES (1, '46de918f54468f0a11259edcc5ff1015ca4ef49fdad68b68d65b23f46eafc8f3', 'android:first-token', NULL, '2027-04-11 12:15:00+00');
INSERT INTO public.devices OVERRIDING SYSTEM VALUE VALUES (2, '7f1a10d9cd755c4ecff1a6caa37f0a0bd02c3fbf0c722be088e55d6a3a95bdbd', NULL, NULL, '2027-04-11 12:15:00+00');
INSERT INTO public.forecast_locations VALUES ('48.14,11.58', 48.14, 11.58, '{"hours": [{"time": 1807495200000, "tempC": -3, "gustMs": 5.1, "symbol": "", "windMs": 3, "cloudPct": 0, "maxTempC": -3, "minTempC": -3, "precipMm": 0, "windDirDeg": 0, "durationHours": 1, "isGustEstimated": true}, {"time": 1807498800000, "tempC": -3, "gustMs": 5.1, "symbol": "", "windMs": 3, "cloudPct": 0, "maxTempC": -3, "minTempC": -3, "precipMm": 0, "windDirDeg": 0, "durationHours": 1, "isGustEstimated": true}, {"time": 1807502400000, "tempC": -3, "gustMs": 5.1, "symbol": "", "windMs": 3, "cloudPct": 0, "maxTempC": -3, "minTempC": -3, "precipMm": 0, "windDirDeg": 0, "durationHours": 1, "isGustEstimated": true}, {"time": 1807506000000, "tempC": -3, "gustMs": 5.1, "symbol": "", "windMs": 3, "cloudPct": 0, "maxTempC": -3, "minTempC": -3, "precipMm": 0, "windDirDeg": 0, "durationHours": 1, "isGustEstimated": true}, {"time": 1807509600000, "tempC": -3, "gustMs": 5.1, "symbol": "", "windMs": 3, "cloudPct": 0, "maxTempC": -3, "minTempC": -3, "precipMm": 0, "windDirDeg": 0, "durationHours": 1, "isGustEstimated": true}], "expiresAt": 1807447500000, "fetchedAt": 1807445700000, "lastModified": null}', NULL, '2027-04-11 12:45:00+00', '1970-01-01 00:00:00+00', '2027-04-11 13:00:00+00');
INSERT INTO public.places VALUES (1, '00000000-0000-4000-8000-000000000001', 48.137, 11.575);
INSERT INTO public.places VALUES (2, '00000000-0000-4000-8000-000000000001', 48.137, 11.575);
INSERT INTO public.radar_state VALUES (true, NULL, NULL, '2027-04-11 12:15:00+00', '2027-04-11 12:20:00+00');
INSERT INTO public.rules OVERRIDING SYSTEM VALUE VALUES (2, 2, '00000000-0000-4000-8000-000000000101', '00000000-0000-4000-8000-000000000001', 'frost', -2, NULL, 'notification', false, NULL, '48.14,11.58', NULL);
INSERT INTO public.rules OVERRIDING SYSTEM VALUE VALUES (1, 1, '00000000-0000-4000-8000-000000000101', '00000000-0000-4000-8000-000000000001', 'frost', -2, NULL, 'notification', false, '2027-04-11 12:15:00+00', '48.14,11.58', NULL);
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);
SELECT pg_catalog.setval('public.devices_key_seq', 2, true);
SELECT pg_catalog.setval('public.rules_key_seq', 2, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.alert_events
    ADD CONSTRAINT alert_events_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_id_hash_unique UNIQUE (id_hash);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.forecast_locations
    ADD CONSTRAINT forecast_locations_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.places
    ADD CONSTRAINT places_device_key_id_pk PRIMARY KEY (device_key, id);
ALTER TABLE ONLY public.radar_state
    ADD CONSTRAINT radar_state_pkey PRIMARY KEY (is_singleton);
ALTER TABLE ONLY public.request_budgets
    ADD CONSTRAINT request_budgets_pkey PRIMARY KEY (provider);
ALTER TABLE ONLY public.rules
    ADD CONSTRAINT rules_device_key_id_unique UNIQUE (device_key, id);
ALTER TABLE ONLY public.rules
    ADD CONSTRAINT rules_pkey PRIMARY KEY (key);
CREATE INDEX alert_events_push_due_at_index ON public.alert_events USING btree (push_due_at) WHERE (push_due_at IS NOT NULL);
CREATE INDEX alert_events_rule_key_index ON public.alert_events USING btree (rule_key);
CREATE UNIQUE INDEX alert_events_unresolved_rule_key_index ON public.alert_events USING btree (rule_key) WHERE (state <> 'resolved'::public.alert_event_state);
CREATE INDEX devices_last_contact_at_index ON public.devices USING btree (last_contact_at);
CREATE INDEX forecast_locations_evaluation_due_at_index ON public.forecast_locations USING btree (evaluation_due_at);
CREATE INDEX forecast_locations_forecast_due_at_index ON public.forecast_locations USING btree (forecast_due_at);
CREATE INDEX forecast_locations_gusts_due_at_index ON public.forecast_locations USING btree (gusts_due_at);
CREATE INDEX rules_location_key_index ON public.rules USING btree (location_key);
ALTER TABLE ONLY public.alert_events
    ADD CONSTRAINT alert_events_rule_key_rules_key_fk FOREIGN KEY (rule_key) REFERENCES public.rules(key) ON DELETE CASCADE;
ALTER TABLE ONLY public.places
    ADD CONSTRAINT places_device_key_devices_key_fk FOREIGN KEY (device_key) REFERENCES public.devices(key) ON DELETE CASCADE;
ALTER TABLE ONLY public.rules
    ADD CONSTRAINT rules_device_key_place_id_places_device_key_id_fk FOREIGN KEY (device_key, place_id) REFERENCES public.places(device_key, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.rules
    ADD CONSTRAINT rules_location_key_forecast_locations_key_fk FOREIGN KEY (location_key) REFERENCES public.forecast_locations(key);
