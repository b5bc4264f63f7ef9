CREATE TABLE "profile_samples" (
	"user_id" uuid NOT NULL,
	"vehicle_id" text NOT NULL,
	"model_key" text NOT NULL,
	"type" text NOT NULL,
	"make_model" text NOT NULL,
	"km_per_l" double precision NOT NULL,
	CONSTRAINT "profile_samples_model_key_type_user_id_pk" PRIMARY KEY("model_key","type","user_id")
);
--> statement-breakpoint
ALTER TABLE "profile_samples" ADD CONSTRAINT "profile_samples_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "profile_samples_by_user" ON "profile_samples" USING btree ("user_id");