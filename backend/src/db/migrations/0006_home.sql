CREATE TABLE "notices" (
	"flat_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"fire_at" timestamp with time zone NOT NULL,
	"subject" jsonb NOT NULL,
	"from_id" uuid,
	"sent_at" timestamp with time zone NOT NULL,
	"is_seen" boolean DEFAULT false NOT NULL,
	"is_mailed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "notices_flat_id_user_id_key_pk" PRIMARY KEY("flat_id","user_id","key")
);
--> statement-breakpoint
CREATE TABLE "confirmed_addresses" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"address" text NOT NULL,
	"wants_mail" boolean NOT NULL,
	"server_url" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"flat_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"secret" text NOT NULL,
	CONSTRAINT "calendar_feeds_flat_id_user_id_pk" PRIMARY KEY("flat_id","user_id"),
	CONSTRAINT "calendar_feeds_secret_unique" UNIQUE("secret")
);
--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "confirmed_addresses" ADD CONSTRAINT "confirmed_addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notices_user_id_index" ON "notices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notices_sent_at_index" ON "notices" USING btree ("sent_at");--> statement-breakpoint
ALTER TABLE "reminders"
	ADD COLUMN "interval" integer DEFAULT 1 NOT NULL,
	ADD COLUMN "weekdays" jsonb DEFAULT '[]' NOT NULL,
	ADD COLUMN "weeks_of_month" jsonb DEFAULT '[]' NOT NULL,
	ADD COLUMN "first_day" date;--> statement-breakpoint
ALTER TABLE "reminders"
	ALTER COLUMN "interval" DROP DEFAULT,
	ALTER COLUMN "weekdays" DROP DEFAULT,
	ALTER COLUMN "weeks_of_month" DROP DEFAULT;--> statement-breakpoint
UPDATE "reminders" SET "first_day" = "day" WHERE "last_sent_at" IS NULL;--> statement-breakpoint
CREATE INDEX "reminders_last_sent_at_index" ON "reminders" USING btree ("last_sent_at");
