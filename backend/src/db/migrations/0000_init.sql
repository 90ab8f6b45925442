CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	"request_hash" text NOT NULL,
	"answer" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "secrets" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text,
	"display_name" text NOT NULL,
	"password_hash" text,
	"push_token" text,
	"imported" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "bills" (
	"id" uuid PRIMARY KEY NOT NULL,
	"flat_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "bills_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"description" text NOT NULL,
	"amount_minor" integer NOT NULL,
	"payer_id" uuid NOT NULL,
	"split_method" text NOT NULL,
	"shares" jsonb NOT NULL,
	"frequency" text NOT NULL,
	"interval" integer NOT NULL,
	"weekdays" jsonb NOT NULL,
	"day_of_month" integer,
	"due_day" date NOT NULL,
	"last_posted_day" date,
	"status" text NOT NULL,
	"post_at" timestamp with time zone,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chore_completions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"flat_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "chore_completions_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"chore_id" uuid NOT NULL,
	"title" text NOT NULL,
	"turn" integer NOT NULL,
	"kind" text NOT NULL,
	"user_id" uuid NOT NULL,
	"assignee_id" uuid,
	"due_day" date NOT NULL,
	"completed_at" timestamp with time zone NOT NULL,
	"days_late" integer NOT NULL,
	"xp_awarded" integer NOT NULL,
	"undo_point" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chores" (
	"id" uuid PRIMARY KEY NOT NULL,
	"flat_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "chores_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"title" text NOT NULL,
	"xp_value" integer NOT NULL,
	"frequency" text NOT NULL,
	"interval" integer NOT NULL,
	"weekdays" jsonb NOT NULL,
	"day_of_month" integer,
	"due_day" date NOT NULL,
	"assignment" text NOT NULL,
	"rotation" jsonb NOT NULL,
	"rotation_index" integer NOT NULL,
	"shared_rotation_id" uuid,
	"assignee_id" uuid,
	"swap" jsonb,
	"turn" integer NOT NULL,
	"status" text NOT NULL,
	"last_completion" jsonb,
	"undo_by" uuid,
	"created_by" uuid NOT NULL,
	"finished_at" timestamp with time zone,
	"remind_at" timestamp with time zone,
	"reminded_day" date
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"flat_id" uuid NOT NULL,
	"date" date NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "entries_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"amount_minor" integer NOT NULL,
	"payer_id" uuid NOT NULL,
	"receiver_id" uuid,
	"description" text,
	"search_text" text NOT NULL,
	"split_method" text,
	"shares" jsonb,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"edited_at" timestamp with time zone,
	"deleted_at" timestamp with time zone,
	"deleted_by" uuid,
	"bill_id" uuid,
	"import_id" uuid
);
--> statement-breakpoint
CREATE TABLE "expense_edits" (
	"position" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "expense_edits_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"expense_id" uuid NOT NULL,
	"edited_by" uuid NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	"before" jsonb NOT NULL,
	"after" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "flats" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"currency_decimals" integer NOT NULL,
	"time_zone" text NOT NULL,
	"invite_code" text NOT NULL,
	"admin_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"revision" bigint NOT NULL,
	"section_revisions" json NOT NULL,
	"ledger" json NOT NULL,
	"next_midnight_at" timestamp with time zone NOT NULL,
	CONSTRAINT "flats_inviteCode_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"flat_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"join_order" integer NOT NULL,
	"status" text NOT NULL,
	"joined_at" timestamp with time zone NOT NULL,
	"xp" integer DEFAULT 0 NOT NULL,
	"chores_completed" integer DEFAULT 0 NOT NULL,
	"away_from" date,
	"away_to" date,
	CONSTRAINT "memberships_flat_id_user_id_pk" PRIMARY KEY("flat_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "import_batches" (
	"import_id" uuid NOT NULL,
	"start" integer NOT NULL,
	"first_date" date NOT NULL,
	"last_date" date NOT NULL,
	"rows" jsonb NOT NULL,
	CONSTRAINT "import_batches_import_id_start_pk" PRIMARY KEY("import_id","start")
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"flat_id" uuid NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "imports_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"file_name" text NOT NULL,
	"status" text NOT NULL,
	"people" jsonb NOT NULL,
	"row_count" integer NOT NULL,
	"staged_rows" integer NOT NULL,
	"known_rows" integer NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "polls" (
	"id" uuid PRIMARY KEY NOT NULL,
	"flat_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "polls_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"question" text NOT NULL,
	"options" jsonb NOT NULL,
	"multi" boolean NOT NULL,
	"closes_at" timestamp with time zone,
	"closed_at" timestamp with time zone,
	"created_by" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "votes" (
	"poll_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"option_id" uuid NOT NULL,
	CONSTRAINT "votes_poll_id_user_id_option_id_pk" PRIMARY KEY("poll_id","user_id","option_id")
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"flat_id" uuid NOT NULL,
	"title" text NOT NULL,
	"fire_at" timestamp with time zone NOT NULL,
	"repeat" text NOT NULL,
	"day" date NOT NULL,
	"time" text NOT NULL,
	"day_of_month" integer,
	"status" text NOT NULL,
	"created_by" uuid NOT NULL,
	"last_sent_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "shopping_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"flat_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "shopping_items_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"quantity" text,
	"added_by" uuid NOT NULL,
	"bought_by" uuid,
	"bought_at" timestamp with time zone,
	"purchase_id" uuid,
	"expense_id" uuid,
	"removed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "xp_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"flat_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"amount" integer NOT NULL,
	"reason" text NOT NULL,
	"source_id" uuid NOT NULL,
	"day" date NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chore_completions" ADD CONSTRAINT "chore_completions_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chore_completions" ADD CONSTRAINT "chore_completions_chore_id_chores_id_fk" FOREIGN KEY ("chore_id") REFERENCES "public"."chores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chores" ADD CONSTRAINT "chores_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expense_edits" ADD CONSTRAINT "expense_edits_expense_id_entries_id_fk" FOREIGN KEY ("expense_id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_batches" ADD CONSTRAINT "import_batches_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "polls" ADD CONSTRAINT "polls_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_poll_id_polls_id_fk" FOREIGN KEY ("poll_id") REFERENCES "public"."polls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shopping_items" ADD CONSTRAINT "shopping_items_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "xp_events" ADD CONSTRAINT "xp_events_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "bills_flat_id_position_index" ON "bills" USING btree ("flat_id","position");--> statement-breakpoint
CREATE INDEX "bills_post_at_index" ON "bills" USING btree ("post_at");--> statement-breakpoint
CREATE UNIQUE INDEX "chore_completions_chore_id_turn_index" ON "chore_completions" USING btree ("chore_id","turn");--> statement-breakpoint
CREATE INDEX "chore_completions_flat_id_completed_at_position_index" ON "chore_completions" USING btree ("flat_id","completed_at","position");--> statement-breakpoint
CREATE INDEX "chores_flat_id_status_finished_at_index" ON "chores" USING btree ("flat_id","status","finished_at");--> statement-breakpoint
CREATE INDEX "chores_remind_at_index" ON "chores" USING btree ("remind_at") WHERE remind_at is not null;--> statement-breakpoint
CREATE INDEX "entries_flat_id_date_position_index" ON "entries" USING btree ("flat_id","date","position");--> statement-breakpoint
CREATE INDEX "entries_import_id_index" ON "entries" USING btree ("import_id") WHERE import_id is not null;--> statement-breakpoint
CREATE INDEX "expense_edits_expense_id_position_index" ON "expense_edits" USING btree ("expense_id","position");--> statement-breakpoint
CREATE INDEX "flats_next_midnight_at_index" ON "flats" USING btree ("next_midnight_at");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_flat_at_a_time" ON "memberships" USING btree ("user_id") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "imports_flat_id_position_index" ON "imports" USING btree ("flat_id","position");--> statement-breakpoint
CREATE INDEX "imports_expires_at_index" ON "imports" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "polls_flat_id_closed_at_index" ON "polls" USING btree ("flat_id","closed_at");--> statement-breakpoint
CREATE INDEX "polls_to_close" ON "polls" USING btree ("closes_at") WHERE closed_at is null;--> statement-breakpoint
CREATE INDEX "reminders_flat_id_status_last_sent_at_index" ON "reminders" USING btree ("flat_id","status","last_sent_at");--> statement-breakpoint
CREATE INDEX "reminders_to_send" ON "reminders" USING btree ("fire_at") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "shopping_items_flat_id_expense_id_index" ON "shopping_items" USING btree ("flat_id","expense_id");--> statement-breakpoint
CREATE INDEX "shopping_list" ON "shopping_items" USING btree ("flat_id","position") WHERE removed_at is null;--> statement-breakpoint
CREATE INDEX "xp_events_flat_id_user_id_day_reason_index" ON "xp_events" USING btree ("flat_id","user_id","day","reason");--> statement-breakpoint
CREATE INDEX "xp_events_source_id_index" ON "xp_events" USING btree ("source_id");