CREATE TABLE "installation" (
	"singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mode" text NOT NULL,
	"wrapped_lookup_key" "bytea" NOT NULL,
	"master_key_ids" text[] NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL,
	"finished_seeds" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"payload" jsonb NOT NULL,
	"user_id" uuid,
	"run_at" timestamp (3) with time zone NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"error_code" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "addresses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"fields" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" "bytea" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "password_resets_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"access_hash" "bytea" NOT NULL,
	"family_hash" "bytea" NOT NULL,
	"refresh_hash" "bytea" NOT NULL,
	"device_name" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"refreshed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_access_hash_unique" UNIQUE("access_hash"),
	CONSTRAINT "sessions_family_hash_unique" UNIQUE("family_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_sub" "bytea" NOT NULL,
	"password_hash" text NOT NULL,
	"wrapped_key" "bytea" NOT NULL,
	"profile" "bytea" NOT NULL,
	"identity" "bytea",
	"language" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	CONSTRAINT "users_auth_sub_unique" UNIQUE("auth_sub")
);
--> statement-breakpoint
CREATE TABLE "campaign_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"campaign_id" uuid NOT NULL,
	"entered_at" timestamp (3) with time zone NOT NULL,
	"earned_points" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "campaigns" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"rate_bp" integer NOT NULL,
	"cap_points" integer NOT NULL,
	CONSTRAINT "campaigns_rate" CHECK ("campaigns"."rate_bp" between 1 and 1400)
);
--> statement-breakpoint
CREATE TABLE "point_ledger" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"reason" text NOT NULL,
	"donation_id" uuid,
	"campaign_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gift_sales" (
	"gift_id" uuid NOT NULL,
	"listed" boolean NOT NULL,
	"tags" integer[] NOT NULL,
	"words" text NOT NULL,
	"amount" double precision NOT NULL,
	"rank_score" double precision NOT NULL,
	"week" date NOT NULL,
	"sales" integer NOT NULL,
	CONSTRAINT "gift_sales_gift_id_week_pk" PRIMARY KEY("gift_id","week")
);
--> statement-breakpoint
CREATE TABLE "gift_search" (
	"gift_id" uuid NOT NULL,
	"listed" boolean NOT NULL,
	"tags" integer[] NOT NULL,
	"words" text NOT NULL,
	"amount" double precision NOT NULL,
	"rank_score" double precision NOT NULL,
	"rating_score" double precision NOT NULL,
	"review_score" double precision NOT NULL,
	"lookup_keys" integer[] NOT NULL,
	CONSTRAINT "gift_search_gift_id_pk" PRIMARY KEY("gift_id")
);
--> statement-breakpoint
CREATE TABLE "gifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"municipality_id" uuid NOT NULL,
	"sku" text,
	"title" text NOT NULL,
	"category" text NOT NULL,
	"description" text NOT NULL,
	"contents" text,
	"donation_amount" bigint NOT NULL,
	"pictures" text[] NOT NULL,
	"stock" integer,
	"sold_out" boolean GENERATED ALWAYS AS (stock = 0) STORED,
	"ship_window" text NOT NULL,
	"window" jsonb NOT NULL,
	"temperature" text NOT NULL,
	"parcel_count" integer NOT NULL,
	"supplier" text,
	"active" boolean NOT NULL,
	"demo" boolean NOT NULL,
	"rank_score" double precision NOT NULL,
	"rating_avg" double precision NOT NULL,
	"review_count" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "municipalities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"name_en" text NOT NULL,
	"reading" text NOT NULL,
	"prefecture" text NOT NULL,
	"suspended" boolean DEFAULT false NOT NULL,
	"one_stop_address" text,
	"one_stop_url" text,
	CONSTRAINT "municipalities_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "search_vocabulary" (
	"singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"fingerprint" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deduction_plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"fiscal_year" smallint NOT NULL,
	"saved_limit" "bytea",
	"inputs" "bytea",
	"files_return" boolean DEFAULT false NOT NULL,
	"return_filed_at" timestamp (3) with time zone,
	"balance_reminder_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "deduction_ticks" (
	"user_id" uuid NOT NULL,
	"donation_id" uuid NOT NULL,
	"ticks" jsonb NOT NULL,
	CONSTRAINT "deduction_ticks_user_id_donation_id_pk" PRIMARY KEY("user_id","donation_id")
);
--> statement-breakpoint
CREATE TABLE "outside_donations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"fiscal_year" smallint NOT NULL,
	"municipality_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"donated_on" date NOT NULL,
	"note" "bytea"
);
--> statement-breakpoint
CREATE TABLE "reminder_rounds" (
	"name" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "donations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"receipt_no" text NOT NULL,
	"user_id" uuid,
	"state" text NOT NULL,
	"gift_id" uuid NOT NULL,
	"municipality_id" uuid NOT NULL,
	"gift_title" text NOT NULL,
	"gift_picture" text,
	"shipping_terms" jsonb NOT NULL,
	"quantity" smallint NOT NULL,
	"amount" bigint NOT NULL,
	"took_stock" boolean DEFAULT false NOT NULL,
	"fiscal_year" smallint NOT NULL,
	"address_id" uuid,
	"parties" "bytea",
	"one_stop_requested" boolean,
	"created_at" timestamp (3) with time zone NOT NULL,
	"pay_by" timestamp (3) with time zone,
	"unpaid_slot" smallint,
	"refusal_code" text,
	"paid_at" timestamp (3) with time zone,
	"payment_ref" text,
	"campaign_entry_id" uuid,
	"cancelled_at" timestamp (3) with time zone,
	"cancel_reason" text,
	CONSTRAINT "donations_receipt_no_unique" UNIQUE("receipt_no")
);
--> statement-breakpoint
CREATE TABLE "announcements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"public_text" jsonb,
	"private_text" "bytea",
	"published_at" timestamp (3) with time zone NOT NULL,
	"push_from" uuid,
	CONSTRAINT "announcements_private_is_sealed" CHECK (("announcements"."user_id" is null) = ("announcements"."public_text" is not null))
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"token" "bytea" NOT NULL,
	"token_hash" "bytea" NOT NULL,
	CONSTRAINT "device_tokens_session_id_unique" UNIQUE("session_id"),
	CONSTRAINT "device_tokens_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "muted_push_types" (
	"user_id" uuid NOT NULL,
	"type" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"ref_id" text NOT NULL,
	"dedupe_key" text NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"about" text,
	"tone" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "queued_pushes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"device_id" uuid NOT NULL,
	"type" text NOT NULL,
	"ref_id" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_email" text NOT NULL,
	"action" text NOT NULL,
	"subject" text NOT NULL,
	"row_count" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operator_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"token_hash" "bytea" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "operator_sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "operators" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "operators_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "idempotency_records" (
	"user_id" uuid NOT NULL,
	"key_hash" "bytea" NOT NULL,
	"fingerprint" integer NOT NULL,
	"attempt_id" uuid,
	"reply" "bytea",
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_records_user_id_key_hash_pk" PRIMARY KEY("user_id","key_hash")
);
--> statement-breakpoint
CREATE TABLE "payment_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"donation_id" uuid,
	"status" text NOT NULL,
	"challenge_url" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"check_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "reviews_deleted_while_hidden" (
	"donation_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"gift_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"gift_id" uuid NOT NULL,
	"user_id" uuid,
	"donation_id" uuid,
	"stars" smallint NOT NULL,
	"text" "bytea",
	"demo_words" jsonb,
	"hidden" boolean DEFAULT false NOT NULL,
	"withheld" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reviews_donation_id_unique" UNIQUE("donation_id"),
	CONSTRAINT "reviews_stars" CHECK (stars between 1 and 5),
	CONSTRAINT "reviews_authorship" CHECK (num_nulls(user_id, donation_id, text) = case when demo_words is null then 0 else 3 end)
);
--> statement-breakpoint
CREATE TABLE "attention_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"donation_id" uuid NOT NULL,
	"parcel_id" uuid,
	"kind" text NOT NULL,
	"detail" "bytea",
	"event_hash" "bytea",
	"created_at" timestamp (3) with time zone NOT NULL,
	"settled_at" timestamp (3) with time zone,
	"settlement" text,
	CONSTRAINT "attention_items_event_hash_unique" UNIQUE("event_hash")
);
--> statement-breakpoint
CREATE TABLE "event_retractions" (
	"event_id" uuid PRIMARY KEY NOT NULL,
	"reason" "bytea" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "parcel_exports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"supplier" text,
	"due_by" date NOT NULL,
	"parcel_count" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "parcels" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"donation_id" uuid NOT NULL,
	"number" smallint NOT NULL,
	"reference" text NOT NULL,
	"round" smallint NOT NULL,
	"rounds" smallint NOT NULL,
	"supplier" text NOT NULL,
	"temperature" text NOT NULL,
	"due_from" date NOT NULL,
	"due_to" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"preferences" "bytea" NOT NULL,
	"export_id" uuid,
	"ended_as" text,
	"requested_preferences" "bytea",
	"cancel_request" text,
	"problem_reported" boolean DEFAULT false NOT NULL,
	"status" text DEFAULT 'scheduled' NOT NULL,
	"status_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"carrier" text,
	"tracking_no" "bytea",
	"tracking_hash" text,
	"hold_until" date,
	"remind_at" timestamp (3) with time zone,
	"next_event_at" timestamp (3) with time zone,
	"queue" text GENERATED ALWAYS AS (case when ended_as is not null or status in ('returned', 'delivered') then null
        when status = 'scheduled' and export_id is null then 'to_prepare'
        when status in ('scheduled', 'preparing') then 'to_ship' else 'in_transit' end) STORED
);
--> statement-breakpoint
CREATE TABLE "shipment_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"parcel_id" uuid NOT NULL,
	"status" text NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"day_only" boolean NOT NULL,
	"carrier_word" text,
	"carrier" text,
	"tracking_no" "bytea",
	"tracking_hash" text,
	"source" text NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shipment_imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"done" integer NOT NULL,
	"total" integer NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"failed_at" timestamp (3) with time zone,
	CONSTRAINT "deletion_requests_user_id_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "last_mails" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient" "bytea" NOT NULL,
	"erased_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imported_stocks" (
	"gift_id" uuid PRIMARY KEY NOT NULL,
	"stock" integer
);
--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campaign_entries" ADD CONSTRAINT "campaign_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campaign_entries" ADD CONSTRAINT "campaign_entries_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_ledger" ADD CONSTRAINT "point_ledger_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_ledger" ADD CONSTRAINT "point_ledger_donation_id_donations_id_fk" FOREIGN KEY ("donation_id") REFERENCES "public"."donations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_ledger" ADD CONSTRAINT "point_ledger_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gift_sales" ADD CONSTRAINT "gift_sales_gift_id_gifts_id_fk" FOREIGN KEY ("gift_id") REFERENCES "public"."gifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gift_search" ADD CONSTRAINT "gift_search_gift_id_gifts_id_fk" FOREIGN KEY ("gift_id") REFERENCES "public"."gifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gifts" ADD CONSTRAINT "gifts_municipality_id_municipalities_id_fk" FOREIGN KEY ("municipality_id") REFERENCES "public"."municipalities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deduction_plans" ADD CONSTRAINT "deduction_plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deduction_ticks" ADD CONSTRAINT "deduction_ticks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outside_donations" ADD CONSTRAINT "outside_donations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outside_donations" ADD CONSTRAINT "outside_donations_municipality_id_municipalities_id_fk" FOREIGN KEY ("municipality_id") REFERENCES "public"."municipalities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "donations" ADD CONSTRAINT "donations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "donations" ADD CONSTRAINT "donations_gift_id_gifts_id_fk" FOREIGN KEY ("gift_id") REFERENCES "public"."gifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "donations" ADD CONSTRAINT "donations_municipality_id_municipalities_id_fk" FOREIGN KEY ("municipality_id") REFERENCES "public"."municipalities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_push_types" ADD CONSTRAINT "muted_push_types_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queued_pushes" ADD CONSTRAINT "queued_pushes_device_id_device_tokens_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."device_tokens"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_sessions" ADD CONSTRAINT "operator_sessions_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_records" ADD CONSTRAINT "idempotency_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_attempts" ADD CONSTRAINT "payment_attempts_donation_id_donations_id_fk" FOREIGN KEY ("donation_id") REFERENCES "public"."donations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews_deleted_while_hidden" ADD CONSTRAINT "reviews_deleted_while_hidden_donation_id_donations_id_fk" FOREIGN KEY ("donation_id") REFERENCES "public"."donations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews_deleted_while_hidden" ADD CONSTRAINT "reviews_deleted_while_hidden_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_gift_id_gifts_id_fk" FOREIGN KEY ("gift_id") REFERENCES "public"."gifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_gift_id_gifts_id_fk" FOREIGN KEY ("gift_id") REFERENCES "public"."gifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_donation_id_donations_id_fk" FOREIGN KEY ("donation_id") REFERENCES "public"."donations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attention_items" ADD CONSTRAINT "attention_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attention_items" ADD CONSTRAINT "attention_items_donation_id_donations_id_fk" FOREIGN KEY ("donation_id") REFERENCES "public"."donations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attention_items" ADD CONSTRAINT "attention_items_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_retractions" ADD CONSTRAINT "event_retractions_event_id_shipment_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."shipment_events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "parcels_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "parcels_donation_id_donations_id_fk" FOREIGN KEY ("donation_id") REFERENCES "public"."donations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "parcels_export_id_parcel_exports_id_fk" FOREIGN KEY ("export_id") REFERENCES "public"."parcel_exports"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipment_events" ADD CONSTRAINT "shipment_events_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_stocks" ADD CONSTRAINT "imported_stocks_gift_id_gifts_id_fk" FOREIGN KEY ("gift_id") REFERENCES "public"."gifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "jobs_due" ON "jobs" USING btree ("run_at");--> statement-breakpoint
CREATE INDEX "jobs_user" ON "jobs" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "jobs_failing" ON "jobs" USING btree ("created_at","id") WHERE "jobs"."error_code" is not null;--> statement-breakpoint
CREATE INDEX "addresses_user" ON "addresses" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_refreshed" ON "sessions" USING btree ("refreshed_at");--> statement-breakpoint
CREATE UNIQUE INDEX "campaign_entries_once" ON "campaign_entries" USING btree ("user_id","campaign_id");--> statement-breakpoint
CREATE INDEX "campaigns_end" ON "campaigns" USING btree ("end_at","id");--> statement-breakpoint
CREATE INDEX "point_ledger_newest" ON "point_ledger" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "point_ledger_donation" ON "point_ledger" USING btree ("donation_id",("delta" > 0));--> statement-breakpoint
CREATE INDEX "gift_sales_ranking" ON "gift_sales" USING btree ("week","sales","rank_score","gift_id");--> statement-breakpoint
CREATE INDEX "gift_search_ranking" ON "gift_search" USING btree ("rank_score","gift_id","tags","words","amount") WHERE "gift_search"."listed";--> statement-breakpoint
CREATE INDEX "gift_search_rating" ON "gift_search" USING btree ("rating_score","gift_id","tags","words","amount") WHERE "gift_search"."listed";--> statement-breakpoint
CREATE INDEX "gift_search_reviews" ON "gift_search" USING btree ("review_score","gift_id","tags","words","amount") WHERE "gift_search"."listed";--> statement-breakpoint
CREATE INDEX "gift_search_amount" ON "gift_search" USING btree ("amount","gift_id","tags","words") WHERE "gift_search"."listed";--> statement-breakpoint
CREATE INDEX "gift_search_lookup" ON "gift_search" USING gin ("lookup_keys") WITH (fastupdate=false);--> statement-breakpoint
CREATE UNIQUE INDEX "gifts_sku" ON "gifts" USING btree ("sku");--> statement-breakpoint
CREATE INDEX "gifts_newest" ON "gifts" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "gifts_municipality" ON "gifts" USING btree ("municipality_id","created_at","id");--> statement-breakpoint
CREATE INDEX "gifts_sold_out" ON "gifts" USING btree ("created_at","id") WHERE sold_out;--> statement-breakpoint
CREATE INDEX "gifts_withdrawn" ON "gifts" USING btree ("created_at","id") WHERE not active;--> statement-breakpoint
CREATE UNIQUE INDEX "deduction_plans_user_year" ON "deduction_plans" USING btree ("user_id","fiscal_year");--> statement-breakpoint
CREATE INDEX "deduction_plans_balance_reminder" ON "deduction_plans" USING btree ("balance_reminder_at") WHERE balance_reminder_at is not null;--> statement-breakpoint
CREATE INDEX "outside_donations_user_year" ON "outside_donations" USING btree ("user_id","fiscal_year");--> statement-breakpoint
CREATE INDEX "donations_user" ON "donations" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "donations_created" ON "donations" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "donations_state" ON "donations" USING btree ("state","created_at","id");--> statement-breakpoint
CREATE INDEX "donations_municipality_paid" ON "donations" USING btree ("municipality_id","paid_at","id") WHERE paid_at is not null;--> statement-breakpoint
CREATE INDEX "donations_pay_by" ON "donations" USING btree ("pay_by") WHERE pay_by is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "donations_unpaid_slot" ON "donations" USING btree ("user_id","unpaid_slot") WHERE unpaid_slot is not null;--> statement-breakpoint
CREATE INDEX "announcements_newest" ON "announcements" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "announcements_audience" ON "announcements" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "announcements_public" ON "announcements" USING btree ("published_at") WHERE "announcements"."user_id" is null;--> statement-breakpoint
CREATE INDEX "device_tokens_user" ON "device_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "muted_push_types_once" ON "muted_push_types" USING btree ("user_id","type");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_once" ON "notifications" USING btree ("user_id","dedupe_key");--> statement-breakpoint
CREATE INDEX "notifications_newest" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "queued_pushes_device" ON "queued_pushes" USING btree ("device_id","created_at");--> statement-breakpoint
CREATE INDEX "queued_pushes_age" ON "queued_pushes" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "audit_log_newest" ON "audit_log" USING btree ("at","id");--> statement-breakpoint
CREATE INDEX "idempotency_records_created" ON "idempotency_records" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "payment_attempts_user" ON "payment_attempts" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "payment_attempts_donation" ON "payment_attempts" USING btree ("donation_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payment_attempts_one_open" ON "payment_attempts" USING btree ("donation_id") WHERE status in ('sent', 'unknown', 'challenge');--> statement-breakpoint
CREATE INDEX "payment_attempts_check" ON "payment_attempts" USING btree ("check_at") WHERE check_at is not null;--> statement-breakpoint
CREATE INDEX "reviews_deleted_while_hidden_user" ON "reviews_deleted_while_hidden" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "favourites_once" ON "favourites" USING btree ("user_id","gift_id");--> statement-breakpoint
CREATE INDEX "favourites_newest" ON "favourites" USING btree ("user_id","created_at","gift_id");--> statement-breakpoint
CREATE INDEX "reviews_gift" ON "reviews" USING btree ("gift_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_shown_stars" ON "reviews" USING btree ("gift_id","stars") WHERE not hidden and not withheld;--> statement-breakpoint
CREATE INDEX "reviews_user" ON "reviews" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reviews_newest" ON "reviews" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_hidden" ON "reviews" USING btree ("created_at","id") WHERE hidden;--> statement-breakpoint
CREATE INDEX "attention_items_open" ON "attention_items" USING btree ("created_at","id") WHERE settled_at is null;--> statement-breakpoint
CREATE INDEX "attention_items_donation" ON "attention_items" USING btree ("donation_id");--> statement-breakpoint
CREATE INDEX "attention_items_parcel" ON "attention_items" USING btree ("parcel_id");--> statement-breakpoint
CREATE INDEX "attention_items_user" ON "attention_items" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "parcel_exports_newest" ON "parcel_exports" USING btree ("created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "parcels_donation" ON "parcels" USING btree ("donation_id","number");--> statement-breakpoint
CREATE INDEX "parcels_user" ON "parcels" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "parcels_queue" ON "parcels" USING btree ("queue","due_to","id") WHERE queue is not null;--> statement-breakpoint
CREATE INDEX "parcels_late" ON "parcels" USING btree ("due_to","id") WHERE queue is not null;--> statement-breakpoint
CREATE INDEX "parcels_exportable" ON "parcels" USING btree ("supplier","due_from") WHERE ended_as is null and status in ('scheduled', 'preparing')
  and export_id is null and next_event_at is null and coalesce(cancel_request, 'declined') = 'declined';--> statement-breakpoint
CREATE INDEX "parcels_export" ON "parcels" USING btree ("export_id") WHERE export_id is not null;--> statement-breakpoint
CREATE INDEX "parcels_tracking" ON "parcels" USING btree ("tracking_hash") WHERE tracking_hash is not null;--> statement-breakpoint
CREATE INDEX "parcels_remind" ON "parcels" USING btree ("remind_at") WHERE remind_at is not null;--> statement-breakpoint
CREATE INDEX "parcels_next_event" ON "parcels" USING btree ("next_event_at") WHERE next_event_at is not null and ended_as is null;--> statement-breakpoint
CREATE INDEX "shipment_events_parcel" ON "shipment_events" USING btree ("parcel_id");--> statement-breakpoint
CREATE INDEX "deletion_requests_oldest" ON "deletion_requests" USING btree ("requested_at","id");