CREATE TYPE "public"."city_status" AS ENUM('open', 'closed', 'unknown');--> statement-breakpoint
CREATE TYPE "public"."closure_reason" AS ENUM('resolved', 'duplicate', 'transferred', 'not_found', 'no_action', 'other');--> statement-breakpoint
CREATE TYPE "public"."delivery_error_code" AS ENUM('city_rejected', 'city_access_refused', 'delivery_unconfirmed');--> statement-breakpoint
CREATE TYPE "public"."delivery_state" AS ENUM('queued', 'posting', 'unconfirmed', 'submitted', 'failed');--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "city_state" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"sync_cursor" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"sync_claimed_at" timestamp (3) with time zone,
	"sync_completed_at" timestamp (3) with time zone,
	"services_refreshed_at" timestamp (3) with time zone,
	"is_access_refused" boolean DEFAULT false NOT NULL,
	CONSTRAINT "city_state_single_row" CHECK ("city_state"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE "open_city_requests" (
	"city_request_id" text PRIMARY KEY NOT NULL,
	"service_code" text,
	"service_name" text NOT NULL,
	"address" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"seen_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"is_public" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "delivery_attempts" (
	"job_id" uuid PRIMARY KEY NOT NULL,
	"report_id" uuid NOT NULL,
	"match_key" text NOT NULL,
	"started_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_tombstones" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"service_code" text NOT NULL,
	"service_name" text NOT NULL,
	"description" text NOT NULL,
	"english_description" text,
	"ai_description" text,
	"ai_confidence" double precision,
	"attributes" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"address" text,
	"neighborhood" text,
	"district" integer,
	"anonymous" boolean NOT NULL,
	"previous_city_request_id" text,
	"captured_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"delivery_state" "delivery_state" NOT NULL,
	"correlation_id" text NOT NULL,
	"job_id" uuid,
	"queued_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"due_at" timestamp (3) with time zone,
	"deferral_count" integer DEFAULT 0 NOT NULL,
	"unconfirmed_attempt_count" integer DEFAULT 0 NOT NULL,
	"error_code" "delivery_error_code",
	"error_message" text,
	"submitted_at" timestamp (3) with time zone,
	"city_request_id" text,
	"city_token" text,
	"city_status" "city_status" DEFAULT 'unknown' NOT NULL,
	"status_note" text,
	"closure_reason" "closure_reason",
	"city_updated_at" timestamp (3) with time zone,
	"last_synced_at" timestamp (3) with time zone,
	"last_refreshed_at" timestamp (3) with time zone,
	"last_token_lookup_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "status_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"report_id" uuid NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "status_events_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"city_status" "city_status" NOT NULL,
	"status_note" text,
	"closure_reason" "closure_reason",
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "service_types" (
	"code" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"group" text NOT NULL,
	"keywords" text[] NOT NULL,
	"attributes" jsonb NOT NULL,
	"list_index" integer NOT NULL,
	"cached_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text,
	"phone" text,
	"anonymous_default" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "delivery_attempts" ADD CONSTRAINT "delivery_attempts_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "status_events" ADD CONSTRAINT "status_events_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "open_city_requests_location_index" ON "open_city_requests" USING btree ("lat","lng");--> statement-breakpoint
CREATE INDEX "open_city_requests_seen_at_index" ON "open_city_requests" USING btree ("seen_at");--> statement-breakpoint
CREATE INDEX "photos_user_id_index" ON "photos" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "delivery_attempts_report_id_index" ON "delivery_attempts" USING btree ("report_id");--> statement-breakpoint
CREATE INDEX "delivery_attempts_match_key_index" ON "delivery_attempts" USING btree ("match_key");--> statement-breakpoint
CREATE INDEX "reports_history_index" ON "reports" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_photo_id_index" ON "reports" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "reports_city_request_id_index" ON "reports" USING btree ("city_request_id");--> statement-breakpoint
CREATE INDEX "reports_city_token_index" ON "reports" USING btree ("city_token");--> statement-breakpoint
CREATE INDEX "reports_job_id_index" ON "reports" USING btree ("job_id") WHERE "reports"."job_id" is not null;--> statement-breakpoint
CREATE INDEX "reports_pending_index" ON "reports" USING btree ("delivery_state","due_at") WHERE "reports"."delivery_state" <> 'submitted';--> statement-breakpoint
CREATE INDEX "status_events_report_id_index" ON "status_events" USING btree ("report_id");