CREATE TABLE "email_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"language" text,
	"institution_id" uuid,
	"role" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_locks" (
	"email" text PRIMARY KEY NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"touched_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"institution_id" uuid NOT NULL,
	"role" text NOT NULL,
	"language" text DEFAULT 'fr' NOT NULL,
	"kyc_status" text DEFAULT 'none' NOT NULL,
	"name" text,
	"reminder_lead_minutes" integer DEFAULT 1440 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"disabled_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "appointments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"institution_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"place" text NOT NULL,
	"purpose" text NOT NULL,
	"state" text DEFAULT 'scheduled' NOT NULL,
	"closed" boolean GENERATED ALWAYS AS (state in ('done', 'cancelled')) STORED NOT NULL,
	"note" text,
	"reminded" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"institution_id" uuid NOT NULL,
	"reviewer_id" uuid NOT NULL,
	"holder_id" uuid,
	"action" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "badges" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"verified" boolean DEFAULT false NOT NULL,
	"portrait_id" uuid,
	"suspended_at" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone,
	"suspend_reason" text,
	"status" text GENERATED ALWAYS AS (case when revoked_at is not null then 'revoked' when suspended_at is not null then 'suspended' when verified and portrait_id is not null then 'active' else 'inactive' end) STORED NOT NULL,
	"issued_at" timestamp (3) with time zone,
	"valid_until" date NOT NULL,
	"key_version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "badges_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"storage_key" uuid NOT NULL,
	"size_bytes" integer NOT NULL,
	"upload_id" text,
	"prompt" text,
	"portrait_state" text,
	"thumbnail" "bytea",
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"purge_after" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "loose_files" (
	"storage_key" uuid PRIMARY KEY NOT NULL,
	"sweep_after" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "consents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"notice_version" integer NOT NULL,
	"language" text NOT NULL,
	"given_at" timestamp (3) with time zone NOT NULL,
	"withdrawn_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "erased_identities" (
	"id_hash" text PRIMARY KEY NOT NULL,
	"standing" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"id_number" text NOT NULL,
	"id_hash" text NOT NULL,
	"surname" text NOT NULL,
	"given_names" text NOT NULL,
	"birth_date" text NOT NULL,
	"id_expiry" date NOT NULL,
	"ocr_confidence" real,
	"liveness_score" real,
	"decided_by" text NOT NULL,
	"reviewer_id" uuid,
	"decided_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "keys" (
	"purpose" text PRIMARY KEY NOT NULL,
	"wrapped" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"name" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "settings" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "institutions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"open" boolean DEFAULT false NOT NULL,
	"uses_roster" boolean DEFAULT false NOT NULL,
	"student_domains" text[] DEFAULT '{}' NOT NULL,
	"staff_domains" text[] DEFAULT '{}' NOT NULL,
	"year_end" date NOT NULL,
	"controller" text,
	"contact" text,
	"cndp_reference" text,
	CONSTRAINT "institutions_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "roster_entries" (
	"institution_id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"valid_until" date NOT NULL,
	CONSTRAINT "roster_entries_institution_id_email_pk" PRIMARY KEY("institution_id","email")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"values" jsonb NOT NULL,
	"target_ref" text,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "outbox_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"values" jsonb NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"queued_at" timestamp (3) with time zone NOT NULL,
	"send_after" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "admissions" (
	"badge_id" text NOT NULL,
	"zone" text NOT NULL,
	"admitted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "admissions_badge_id_zone_pk" PRIMARY KEY("badge_id","zone")
);
--> statement-breakpoint
CREATE TABLE "gates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"name" text NOT NULL,
	"zone" text DEFAULT '' NOT NULL,
	"key_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "gates_keyHash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "scan_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "scan_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"scanned_at" timestamp (3) with time zone NOT NULL,
	"operator_id" uuid,
	"gate_id" uuid,
	"badge_id" text,
	"result" text NOT NULL,
	"detail" text,
	"admitted" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "scan_receipts" (
	"scan_id" uuid PRIMARY KEY NOT NULL,
	"scanned_at" timestamp (3) with time zone NOT NULL,
	"fingerprint" text NOT NULL,
	"admitted" boolean NOT NULL,
	"outcome" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_terms" (
	"institution_id" uuid NOT NULL,
	"term" text collate "C" NOT NULL,
	"user_id" uuid NOT NULL,
	"previous" text NOT NULL,
	"all_terms" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "email_codes" ADD CONSTRAINT "email_codes_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_reviewer_id_users_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_holder_id_users_id_fk" FOREIGN KEY ("holder_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "badges" ADD CONSTRAINT "badges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "badges" ADD CONSTRAINT "badges_portrait_id_documents_id_fk" FOREIGN KEY ("portrait_id") REFERENCES "public"."documents"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consents" ADD CONSTRAINT "consents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_reviewer_id_users_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roster_entries" ADD CONSTRAINT "roster_entries_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gates" ADD CONSTRAINT "gates_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_terms" ADD CONSTRAINT "search_terms_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "email_codes_email_index" ON "email_codes" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_institution_id_email_index" ON "users" USING btree ("institution_id","email");--> statement-breakpoint
CREATE INDEX "appointments_user_id_index" ON "appointments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "appointments_created_by_index" ON "appointments" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "appointments_institution_id_closed_starts_at_id_index" ON "appointments" USING btree ("institution_id","closed","starts_at","id");--> statement-breakpoint
CREATE INDEX "appointments_to_reschedule_index" ON "appointments" USING btree ("institution_id","starts_at","id") WHERE state = 'reschedule_requested';--> statement-breakpoint
CREATE INDEX "appointments_to_remind_index" ON "appointments" USING btree ("starts_at") WHERE not closed and not reminded;--> statement-breakpoint
CREATE INDEX "audit_log_institution_id_id_index" ON "audit_log" USING btree ("institution_id","id");--> statement-breakpoint
CREATE INDEX "audit_log_holder_id_index" ON "audit_log" USING btree ("holder_id");--> statement-breakpoint
CREATE INDEX "audit_log_reviewer_id_index" ON "audit_log" USING btree ("reviewer_id");--> statement-breakpoint
CREATE INDEX "badges_portrait_id_index" ON "badges" USING btree ("portrait_id");--> statement-breakpoint
CREATE UNIQUE INDEX "documents_user_id_upload_id_index" ON "documents" USING btree ("user_id","upload_id");--> statement-breakpoint
CREATE INDEX "documents_purge_after_index" ON "documents" USING btree ("purge_after") WHERE purge_after is not null;--> statement-breakpoint
CREATE INDEX "consents_user_id_index" ON "consents" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "identities_id_hash_index" ON "identities" USING btree ("id_hash");--> statement-breakpoint
CREATE INDEX "rate_counters_resets_at_index" ON "rate_counters" USING btree ("resets_at");--> statement-breakpoint
CREATE INDEX "notifications_user_id_sequence_index" ON "notifications" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "outbox_send_after_index" ON "outbox" USING btree ("send_after");--> statement-breakpoint
CREATE INDEX "outbox_user_id_index" ON "outbox" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "gates_institution_id_name_index" ON "gates" USING btree ("institution_id","name") WHERE revoked_at is null;--> statement-breakpoint
CREATE INDEX "scan_events_operator_id_scanned_at_id_index" ON "scan_events" USING btree ("operator_id","scanned_at","id") WHERE operator_id is not null;--> statement-breakpoint
CREATE INDEX "scan_events_badge_id_scanned_at_index" ON "scan_events" USING btree ("badge_id","scanned_at") WHERE badge_id is not null;--> statement-breakpoint
CREATE INDEX "search_terms_institution_id_term_user_id_index" ON "search_terms" USING btree ("institution_id","term","user_id");--> statement-breakpoint
CREATE INDEX "search_terms_user_id_index" ON "search_terms" USING btree ("user_id");--> statement-breakpoint
CREATE VIEW "public"."callers" AS (
  select s.token_hash, case when u.role in ('student', 'staff') then 'holder' else u.role end as kind, u.id, u.institution_id,
    null as zone, s.created_at as since, s.expires_at as expires
  from sessions s join users u on u.id = s.user_id where u.disabled_at is null
  union all
  select key_hash, 'gate', id, institution_id, zone, created_at, 'infinity' from gates where revoked_at is null);