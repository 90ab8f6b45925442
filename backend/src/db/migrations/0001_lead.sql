ALTER TABLE "bills" ADD COLUMN "weeks_of_month" jsonb DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE "bills" ALTER COLUMN "weeks_of_month" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "chores" ADD COLUMN "weeks_of_month" jsonb DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE "chores" ALTER COLUMN "weeks_of_month" DROP DEFAULT;--> statement-breakpoint
CREATE TABLE "activity" (
	"flat_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "activity_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp with time zone NOT NULL,
	"actor_id" uuid,
	"chore_id" uuid,
	"event" json NOT NULL,
	CONSTRAINT "activity_flat_id_position_pk" PRIMARY KEY("flat_id","position")
);
--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activity_chore_id_position_index" ON "activity" USING btree ("chore_id","position") WHERE chore_id is not null;--> statement-breakpoint
DELETE FROM "reset_codes" WHERE "tries_left" <= 0;--> statement-breakpoint
ALTER TABLE "reset_codes" DROP COLUMN "tries_left";--> statement-breakpoint
ALTER TABLE "reset_codes" DROP CONSTRAINT "reset_codes_pkey";--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_code_hash_pk" PRIMARY KEY("user_id","code_hash");
