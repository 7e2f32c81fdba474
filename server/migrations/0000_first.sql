CREATE TABLE "audit_trail" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_trail_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"email" text NOT NULL,
	"summary" text NOT NULL,
	"detail" text,
	"order_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"email" text NOT NULL,
	"text" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_plans" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"assignee" text,
	"due_on" date
);
--> statement-breakpoint
CREATE TABLE "pending_imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"rows" json NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff" (
	"email" text PRIMARY KEY NOT NULL,
	"added_by" text NOT NULL,
	"added_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_sessions" (
	"token_digest" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alert_settings" (
	"workspace_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"chosen" jsonb NOT NULL,
	CONSTRAINT "alert_settings_workspace_id_user_id_pk" PRIMARY KEY("workspace_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "alert_settings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "alerts_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"workspace_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"target" jsonb NOT NULL,
	"swing" jsonb,
	"location_id" uuid,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"push_due_at" timestamp (3) with time zone,
	CONSTRAINT "alerts_workspaceId_userId_key_unique" UNIQUE("workspace_id","user_id","key")
);
--> statement-breakpoint
ALTER TABLE "alerts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "push_tickets" (
	"id" text PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	CONSTRAINT "push_tokens_sessionId_unique" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "profile_changes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"key" text NOT NULL,
	"edits" json NOT NULL,
	"noticed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "profile_changes_locationId_key_unique" UNIQUE("location_id","key")
);
--> statement-breakpoint
ALTER TABLE "profile_changes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "search_term_syncs" (
	"location_id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"problem" text
);
--> statement-breakpoint
ALTER TABLE "search_term_syncs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "search_terms" (
	"location_id" uuid NOT NULL,
	"month" text NOT NULL,
	"workspace_id" uuid NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	"terms" json NOT NULL,
	CONSTRAINT "search_terms_location_id_month_pk" PRIMARY KEY("location_id","month")
);
--> statement-breakpoint
ALTER TABLE "search_terms" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "api_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"token_digest" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "api_tokens_tokenDigest_unique" UNIQUE("token_digest")
);
--> statement-breakpoint
ALTER TABLE "api_tokens" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "auth_flows" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"state" text,
	"ticket_digest" text,
	"provider" text NOT NULL,
	"intent" text NOT NULL,
	"platform" text NOT NULL,
	"return_to" text NOT NULL,
	"challenge" text NOT NULL,
	"nonce" text NOT NULL,
	"payload_sealed" text NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "auth_flows_state_unique" UNIQUE("state"),
	CONSTRAINT "auth_flows_ticketDigest_unique" UNIQUE("ticket_digest")
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"provider" text NOT NULL,
	"sub" text NOT NULL,
	"user_id" uuid NOT NULL,
	"email" text,
	"revocation_sealed" text,
	CONSTRAINT "identities_provider_sub_pk" PRIMARY KEY("provider","sub")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"device_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"google_sub" text NOT NULL,
	"email" text,
	"connected_by" uuid,
	"refresh_token_sealed" text NOT NULL,
	"access_token_sealed" text NOT NULL,
	"access_expires_at" timestamp (3) with time zone NOT NULL,
	"dead_since" timestamp (3) with time zone,
	"replies_allowed_at" timestamp (3) with time zone,
	"replies_allowed_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "connections_workspaceId_googleSub_unique" UNIQUE("workspace_id","google_sub")
);
--> statement-breakpoint
ALTER TABLE "connections" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "cms_connections" (
	"site_id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"type" text NOT NULL,
	"endpoint" text NOT NULL,
	"settings_sealed" text NOT NULL,
	"status" text NOT NULL,
	"problem" text,
	"abilities" jsonb,
	"tested_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "cms_connections" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "fixes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"issue_ids" uuid[] NOT NULL,
	"kind" text NOT NULL,
	"page_url" text NOT NULL,
	"image_url" text,
	"target_key" text NOT NULL,
	"before" text,
	"after" text NOT NULL,
	"live_value" text,
	"state" text NOT NULL,
	"problem" text,
	"may_publish" boolean NOT NULL,
	"step" text NOT NULL,
	"due_at" timestamp (3) with time zone,
	"attempts" integer DEFAULT 0 NOT NULL,
	"round" integer DEFAULT 1 NOT NULL,
	"round_started_at" timestamp (3) with time zone NOT NULL,
	"started_in" text,
	"restore_value" text,
	"is_written" boolean DEFAULT false NOT NULL,
	"order_id" uuid,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"verified_at" timestamp (3) with time zone,
	"reopened_at" timestamp (3) with time zone,
	"undone_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "fixes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "growth_batches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"product" text NOT NULL,
	"location_id" uuid,
	"site_id" uuid,
	"name" text NOT NULL,
	"details" jsonb,
	"address" text DEFAULT '' NOT NULL,
	"country" text,
	"plan" jsonb,
	"first_number" integer NOT NULL,
	"counts" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "growth_batches" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "directories" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "directories_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"domain" text NOT NULL,
	"countries" text[] NOT NULL,
	"category" text NOT NULL,
	"is_offered" boolean DEFAULT true NOT NULL,
	CONSTRAINT "directories_domain_unique" UNIQUE("domain")
);
--> statement-breakpoint
CREATE TABLE "domain_ratings" (
	"site_id" uuid NOT NULL,
	"workspace_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"day" date NOT NULL,
	"rating" double precision NOT NULL,
	CONSTRAINT "domain_ratings_site_id_provider_day_pk" PRIMARY KEY("site_id","provider","day")
);
--> statement-breakpoint
ALTER TABLE "domain_ratings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "growth_lines" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"batch_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"state" text NOT NULL,
	"title" text NOT NULL,
	"url" text,
	"delivered_on" date,
	"note" text,
	"reply" text,
	"due_at" timestamp (3) with time zone,
	"checked_at" timestamp (3) with time zone,
	"result" text,
	"reason" text,
	"misses" integer DEFAULT 0 NOT NULL,
	"attested_at" timestamp (3) with time zone,
	"domain" text,
	"findings" jsonb,
	"target_url" text,
	"anchor" text,
	"rel" jsonb,
	"rating" double precision,
	"provider" text,
	"rated_on" date,
	"kind" text,
	"brief" text,
	"draft" text,
	"revision" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "growth_lines_orderId_number_unique" UNIQUE("order_id","number")
);
--> statement-breakpoint
ALTER TABLE "growth_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "google_profiles" (
	"connection_id" uuid NOT NULL,
	"google_name" text NOT NULL,
	"workspace_id" uuid NOT NULL,
	"account_name" text NOT NULL,
	"account_title" text NOT NULL,
	"profile" jsonb NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "google_profiles_connection_id_google_name_pk" PRIMARY KEY("connection_id","google_name")
);
--> statement-breakpoint
ALTER TABLE "google_profiles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "group_locations" (
	"group_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"workspace_id" uuid NOT NULL,
	CONSTRAINT "group_locations_group_id_location_id_pk" PRIMARY KEY("group_id","location_id")
);
--> statement-breakpoint
ALTER TABLE "group_locations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "groups" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "locations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"google_name" text NOT NULL,
	"account_name" text NOT NULL,
	"connection_id" uuid,
	"title" text NOT NULL,
	"profile" jsonb,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	"imported_at" timestamp (3) with time zone NOT NULL,
	"archived_at" timestamp (3) with time zone,
	CONSTRAINT "locations_workspaceId_googleName_unique" UNIQUE("workspace_id","google_name")
);
--> statement-breakpoint
ALTER TABLE "locations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "member_groups" (
	"workspace_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	CONSTRAINT "member_groups_workspace_id_user_id_group_id_pk" PRIMARY KEY("workspace_id","user_id","group_id")
);
--> statement-breakpoint
ALTER TABLE "member_groups" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "profile_listings" (
	"connection_id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"problem" text,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "profile_listings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "checkouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid,
	"amount_cents" integer NOT NULL,
	"currency" text NOT NULL,
	"platform" text NOT NULL,
	"link_ref" text,
	"order_ref" text,
	"url" text,
	"attempt" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"due_at" timestamp (3) with time zone,
	CONSTRAINT "checkouts_orderRef_unique" UNIQUE("order_ref")
);
--> statement-breakpoint
ALTER TABLE "checkouts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "order_history" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "order_history_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" uuid NOT NULL,
	"state" text NOT NULL,
	"note" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "order_history" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "orders_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"workspace_id" uuid NOT NULL,
	"created_by" uuid,
	"product" text NOT NULL,
	"state" text NOT NULL,
	"scope" text NOT NULL,
	"site_id" uuid,
	"location_ids" uuid[] NOT NULL,
	"lines" jsonb NOT NULL,
	"quantity" integer NOT NULL,
	"delivered" integer DEFAULT 0 NOT NULL,
	"unit_cents" integer NOT NULL,
	"amount_cents" integer NOT NULL,
	"refunded_cents" integer DEFAULT 0 NOT NULL,
	"refunding_cents" integer DEFAULT 0 NOT NULL,
	"currency" text NOT NULL,
	"payment_ref" text,
	"receipt_url" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"covers_until" timestamp (3) with time zone,
	CONSTRAINT "orders_balance" CHECK (refunded_cents + refunding_cents <= amount_cents),
	CONSTRAINT "orders_payment" CHECK ((payment_ref is null) = (state in ('pending', 'failed')))
);
--> statement-breakpoint
ALTER TABLE "orders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "payments" (
	"ref" text PRIMARY KEY NOT NULL,
	"checkout_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"currency" text NOT NULL,
	"paid_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "payments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "prices" (
	"product" text PRIMARY KEY NOT NULL,
	"unit_cents" integer,
	"currency" text NOT NULL,
	"platforms" text[] NOT NULL,
	CONSTRAINT "prices_positive" CHECK (unit_cents > 0)
);
--> statement-breakpoint
ALTER TABLE "prices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"payment_ref" text NOT NULL,
	"ref" text,
	"amount_cents" integer NOT NULL,
	"state" text NOT NULL,
	"problem" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "refunds_ref_unique" UNIQUE("ref"),
	CONSTRAINT "refunds_positive" CHECK (amount_cents > 0)
);
--> statement-breakpoint
ALTER TABLE "refunds" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "metric_histories" (
	"location_id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"first_day" date NOT NULL,
	"settled_day" date NOT NULL,
	"first_view_day" date,
	"bytes_per_count" smallint NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	"counts" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "metric_histories" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "metric_syncs" (
	"location_id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"tried_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"failures" smallint NOT NULL,
	"problem" text
);
--> statement-breakpoint
ALTER TABLE "metric_syncs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "report_brands" (
	"workspace_id" uuid PRIMARY KEY NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"color" text DEFAULT '#2453D6' NOT NULL,
	"logo" text
);
--> statement-breakpoint
ALTER TABLE "report_brands" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "report_emails" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"location_id" uuid,
	"group_id" uuid,
	"token_sealed" text NOT NULL,
	"token_digest" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"address" text NOT NULL,
	"due_at" timestamp (3) with time zone,
	"last_sent_at" timestamp (3) with time zone,
	"problem" text,
	CONSTRAINT "report_emails_tokenDigest_unique" UNIQUE("token_digest")
);
--> statement-breakpoint
ALTER TABLE "report_emails" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "report_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"location_id" uuid,
	"group_id" uuid,
	"token_sealed" text NOT NULL,
	"token_digest" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"name" text NOT NULL,
	"from_day" date,
	"to_day" date,
	"days" integer,
	"compare" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"last_opened_at" timestamp (3) with time zone,
	CONSTRAINT "report_links_tokenDigest_unique" UNIQUE("token_digest"),
	CONSTRAINT "report_links_one_client" CHECK (num_nonnulls(location_id, group_id) = 1)
);
--> statement-breakpoint
ALTER TABLE "report_links" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reply_assignments" (
	"review_id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reply_assignments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reply_drafts" (
	"review_id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"text" text NOT NULL,
	"state" text NOT NULL,
	"failure" text,
	"replaces" text,
	"written_by" uuid,
	"sent_by" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reply_drafts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reply_settings" (
	"workspace_id" uuid PRIMARY KEY NOT NULL,
	"tone" text NOT NULL,
	"sign_off" text NOT NULL,
	"require_approval" boolean NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reply_settings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "review_syncs" (
	"location_id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"polled_at" timestamp (3) with time zone,
	"poll_due_at" timestamp (3) with time zone,
	"list_due_at" timestamp (3) with time zone NOT NULL,
	"complete_at" timestamp (3) with time zone,
	"unlisted" integer DEFAULT 0 NOT NULL,
	"tried_at" timestamp (3) with time zone NOT NULL,
	"failures" smallint NOT NULL,
	"problem" text
);
--> statement-breakpoint
ALTER TABLE "review_syncs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "review_totals" (
	"location_id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"count" integer NOT NULL,
	"rated" integer NOT NULL,
	"stars" integer NOT NULL,
	"unanswered" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "review_totals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	"answered_at" timestamp (3) with time zone,
	"replied_at" timestamp (3) with time zone,
	"removed_at" timestamp (3) with time zone,
	"rating" smallint,
	"google_id" text NOT NULL,
	"author" text,
	"text" text,
	"translation" text,
	"reply_text" text,
	"reply_state" text,
	"reply_violation" text,
	"words" "tsvector" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reviews" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "saved_replies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"name" text NOT NULL,
	"text" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "saved_replies" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "scores" (
	"location_id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"week" date NOT NULL,
	"signals" json NOT NULL,
	"inputs" json,
	"expected_on" date
);
--> statement-breakpoint
ALTER TABLE "scores" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "crawls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"state" text NOT NULL,
	"queued_at" timestamp (3) with time zone NOT NULL,
	"started_at" timestamp (3) with time zone,
	"heartbeat_at" timestamp (3) with time zone,
	"storing_at" timestamp (3) with time zone,
	"finished_at" timestamp (3) with time zone,
	"pages_crawled" integer DEFAULT 0 NOT NULL,
	"addresses_done" integer DEFAULT 0 NOT NULL,
	"addresses_known" integer DEFAULT 0 NOT NULL,
	"message" text,
	"health_score" integer
);
--> statement-breakpoint
ALTER TABLE "crawls" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "issues" (
	"id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"page_id" uuid NOT NULL,
	"page_url" text NOT NULL,
	"type" text NOT NULL,
	"rule" text NOT NULL,
	"weight" integer NOT NULL,
	"element" text,
	"related_url" text,
	"detail" text,
	"current_value" text,
	"proposed_value" text,
	"edited" boolean DEFAULT false NOT NULL,
	"state" text NOT NULL,
	"state_set_at" timestamp (3) with time zone,
	"found_at" timestamp (3) with time zone NOT NULL,
	"fixed_at" timestamp (3) with time zone,
	"ignored" boolean DEFAULT false NOT NULL,
	"retired" boolean DEFAULT false NOT NULL,
	"change" text NOT NULL,
	"changed_in" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "issues" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "pages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"url" text NOT NULL,
	"crawl_id" uuid NOT NULL,
	"state" text,
	"status" integer,
	"title" text,
	"description" text,
	"problem" text,
	"penalty" integer DEFAULT 0 NOT NULL,
	"open_issues" integer DEFAULT 0 NOT NULL,
	"fixed_issues" integer DEFAULT 0 NOT NULL,
	"ignored_issues" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "pages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "site_locations" (
	"site_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"workspace_id" uuid NOT NULL,
	CONSTRAINT "site_locations_site_id_location_id_pk" PRIMARY KEY("site_id","location_id")
);
--> statement-breakpoint
ALTER TABLE "site_locations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"url" text NOT NULL,
	"label" text NOT NULL,
	"cms_type" text,
	"max_pages" integer NOT NULL,
	"check_external" boolean NOT NULL,
	"weekly" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_crawl_at" timestamp (3) with time zone,
	"health_score" integer,
	"pages_crawled" integer DEFAULT 0 NOT NULL,
	"open_issues" integer DEFAULT 0 NOT NULL,
	"fixed_issues" integer DEFAULT 0 NOT NULL,
	"ignored_issues" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "sites_workspaceId_label_unique" UNIQUE("workspace_id","label")
);
--> statement-breakpoint
ALTER TABLE "sites" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"invited_by" uuid NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"group_ids" uuid[],
	"token_digest" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_tokenDigest_unique" UNIQUE("token_digest")
);
--> statement-breakpoint
ALTER TABLE "invitations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "activity" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"user_id" uuid,
	"kind" text NOT NULL,
	"summary" text NOT NULL,
	"about_user_id" uuid,
	"location_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "activity" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "members" (
	"workspace_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"limited" boolean DEFAULT false NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "members_workspace_id_user_id_pk" PRIMARY KEY("workspace_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "members" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"name" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "workspaces" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "workspaces" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "pacers" (
	"key" text PRIMARY KEY NOT NULL,
	"next_slot" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "secret_keys" (
	"id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "audit_trail" ADD CONSTRAINT "audit_trail_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_notes" ADD CONSTRAINT "order_notes_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_plans" ADD CONSTRAINT "order_plans_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_imports" ADD CONSTRAINT "pending_imports_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_settings" ADD CONSTRAINT "alert_settings_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_settings" ADD CONSTRAINT "alert_settings_member" FOREIGN KEY ("workspace_id","user_id") REFERENCES "public"."members"("workspace_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_member" FOREIGN KEY ("workspace_id","user_id") REFERENCES "public"."members"("workspace_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tickets" ADD CONSTRAINT "push_tickets_token_push_tokens_token_fk" FOREIGN KEY ("token") REFERENCES "public"."push_tokens"("token") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_changes" ADD CONSTRAINT "profile_changes_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_changes" ADD CONSTRAINT "profile_changes_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_term_syncs" ADD CONSTRAINT "search_term_syncs_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_term_syncs" ADD CONSTRAINT "search_term_syncs_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_terms" ADD CONSTRAINT "search_terms_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_terms" ADD CONSTRAINT "search_terms_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_tokens" ADD CONSTRAINT "api_tokens_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_tokens" ADD CONSTRAINT "api_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_tokens" ADD CONSTRAINT "api_tokens_member" FOREIGN KEY ("workspace_id","user_id") REFERENCES "public"."members"("workspace_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_flows" ADD CONSTRAINT "auth_flows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_connected_by_users_id_fk" FOREIGN KEY ("connected_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_replies_allowed_by_users_id_fk" FOREIGN KEY ("replies_allowed_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cms_connections" ADD CONSTRAINT "cms_connections_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cms_connections" ADD CONSTRAINT "cms_connections_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fixes" ADD CONSTRAINT "fixes_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fixes" ADD CONSTRAINT "fixes_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fixes" ADD CONSTRAINT "fixes_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "growth_batches" ADD CONSTRAINT "growth_batches_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "growth_batches" ADD CONSTRAINT "growth_batches_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "growth_batches" ADD CONSTRAINT "growth_batches_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "growth_batches" ADD CONSTRAINT "growth_batches_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "domain_ratings" ADD CONSTRAINT "domain_ratings_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "domain_ratings" ADD CONSTRAINT "domain_ratings_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "growth_lines" ADD CONSTRAINT "growth_lines_batch_id_growth_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."growth_batches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "google_profiles" ADD CONSTRAINT "google_profiles_connection_id_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "google_profiles" ADD CONSTRAINT "google_profiles_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_locations" ADD CONSTRAINT "group_locations_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_locations" ADD CONSTRAINT "group_locations_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_locations" ADD CONSTRAINT "group_locations_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locations" ADD CONSTRAINT "locations_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locations" ADD CONSTRAINT "locations_connection_id_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."connections"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_groups" ADD CONSTRAINT "member_groups_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_groups" ADD CONSTRAINT "member_groups_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_groups" ADD CONSTRAINT "member_groups_member" FOREIGN KEY ("workspace_id","user_id") REFERENCES "public"."members"("workspace_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_listings" ADD CONSTRAINT "profile_listings_connection_id_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_listings" ADD CONSTRAINT "profile_listings_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkouts" ADD CONSTRAINT "checkouts_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_history" ADD CONSTRAINT "order_history_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_checkout_id_checkouts_id_fk" FOREIGN KEY ("checkout_id") REFERENCES "public"."checkouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_payment_ref_payments_ref_fk" FOREIGN KEY ("payment_ref") REFERENCES "public"."payments"("ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "metric_histories" ADD CONSTRAINT "metric_histories_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "metric_histories" ADD CONSTRAINT "metric_histories_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "metric_syncs" ADD CONSTRAINT "metric_syncs_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "metric_syncs" ADD CONSTRAINT "metric_syncs_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_brands" ADD CONSTRAINT "report_brands_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_emails" ADD CONSTRAINT "report_emails_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_emails" ADD CONSTRAINT "report_emails_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_emails" ADD CONSTRAINT "report_emails_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_emails" ADD CONSTRAINT "report_emails_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_emails" ADD CONSTRAINT "report_emails_member" FOREIGN KEY ("workspace_id","user_id") REFERENCES "public"."members"("workspace_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_links" ADD CONSTRAINT "report_links_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_links" ADD CONSTRAINT "report_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_links" ADD CONSTRAINT "report_links_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_links" ADD CONSTRAINT "report_links_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_links" ADD CONSTRAINT "report_links_member" FOREIGN KEY ("workspace_id","user_id") REFERENCES "public"."members"("workspace_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reply_assignments" ADD CONSTRAINT "reply_assignments_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reply_assignments" ADD CONSTRAINT "reply_assignments_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reply_assignments" ADD CONSTRAINT "reply_assignments_member" FOREIGN KEY ("workspace_id","user_id") REFERENCES "public"."members"("workspace_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reply_drafts" ADD CONSTRAINT "reply_drafts_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reply_drafts" ADD CONSTRAINT "reply_drafts_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reply_drafts" ADD CONSTRAINT "reply_drafts_written_by_users_id_fk" FOREIGN KEY ("written_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reply_drafts" ADD CONSTRAINT "reply_drafts_sent_by_users_id_fk" FOREIGN KEY ("sent_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reply_settings" ADD CONSTRAINT "reply_settings_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_syncs" ADD CONSTRAINT "review_syncs_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_syncs" ADD CONSTRAINT "review_syncs_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_totals" ADD CONSTRAINT "review_totals_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_totals" ADD CONSTRAINT "review_totals_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_replies" ADD CONSTRAINT "saved_replies_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scores" ADD CONSTRAINT "scores_location_id_metric_histories_location_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."metric_histories"("location_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scores" ADD CONSTRAINT "scores_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crawls" ADD CONSTRAINT "crawls_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crawls" ADD CONSTRAINT "crawls_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issues" ADD CONSTRAINT "issues_page_id_pages_id_fk" FOREIGN KEY ("page_id") REFERENCES "public"."pages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pages" ADD CONSTRAINT "pages_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pages" ADD CONSTRAINT "pages_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_locations" ADD CONSTRAINT "site_locations_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_locations" ADD CONSTRAINT "site_locations_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_locations" ADD CONSTRAINT "site_locations_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_about_user_id_users_id_fk" FOREIGN KEY ("about_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workspaces" ADD CONSTRAINT "workspaces_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_trail_order_id_index" ON "audit_trail" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "order_notes_order_id_index" ON "order_notes" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "alerts_workspace_id_user_id_position_index" ON "alerts" USING btree ("workspace_id","user_id","position");--> statement-breakpoint
CREATE INDEX "alerts_location_id_index" ON "alerts" USING btree ("location_id");--> statement-breakpoint
CREATE INDEX "alerts_push_due_at_index" ON "alerts" USING btree ("push_due_at") WHERE push_due_at is not null;--> statement-breakpoint
CREATE INDEX "push_tickets_token_index" ON "push_tickets" USING btree ("token");--> statement-breakpoint
CREATE INDEX "profile_changes_workspace_id_noticed_at_index" ON "profile_changes" USING btree ("workspace_id","noticed_at");--> statement-breakpoint
CREATE INDEX "search_term_syncs_workspace_id_index" ON "search_term_syncs" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "search_terms_workspace_id_month_index" ON "search_terms" USING btree ("workspace_id","month");--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "connections_google_sub_index" ON "connections" USING btree ("google_sub");--> statement-breakpoint
CREATE UNIQUE INDEX "one_fix_at_a_time" ON "fixes" USING btree ("site_id","target_key") WHERE state not in ('fixed', 'reopened', 'undone');--> statement-breakpoint
CREATE INDEX "fixes_site_id_created_at_id_index" ON "fixes" USING btree ("site_id","created_at","id");--> statement-breakpoint
CREATE INDEX "fixes_due_at_index" ON "fixes" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "growth_batches_workspace_id_index" ON "growth_batches" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "growth_batches_order_id_index" ON "growth_batches" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "growth_batches_location_id_index" ON "growth_batches" USING btree ("location_id");--> statement-breakpoint
CREATE INDEX "growth_batches_site_id_index" ON "growth_batches" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "growth_lines_batch_id_index" ON "growth_lines" USING btree ("batch_id");--> statement-breakpoint
CREATE INDEX "growth_lines_due_at_index" ON "growth_lines" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "google_profiles_workspace_id_google_name_index" ON "google_profiles" USING btree ("workspace_id","google_name");--> statement-breakpoint
CREATE INDEX "group_locations_location_id_index" ON "group_locations" USING btree ("location_id");--> statement-breakpoint
CREATE UNIQUE INDEX "groups_name" ON "groups" USING btree ("workspace_id",lower("name"));--> statement-breakpoint
CREATE INDEX "locations_connection_id_index" ON "locations" USING btree ("connection_id");--> statement-breakpoint
CREATE INDEX "checkouts_order_id_index" ON "checkouts" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "checkouts_due_at_index" ON "checkouts" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "order_history_order_id_index" ON "order_history" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "orders_workspace_id_number_index" ON "orders" USING btree ("workspace_id","number");--> statement-breakpoint
CREATE INDEX "orders_site_id_index" ON "orders" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "orders_state_index" ON "orders" USING btree ("state");--> statement-breakpoint
CREATE INDEX "payments_checkout_id_index" ON "payments" USING btree ("checkout_id");--> statement-breakpoint
CREATE INDEX "refunds_payment_ref_index" ON "refunds" USING btree ("payment_ref");--> statement-breakpoint
CREATE INDEX "metric_histories_workspace_id_index" ON "metric_histories" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "metric_syncs_workspace_id_index" ON "metric_syncs" USING btree ("workspace_id");--> statement-breakpoint
CREATE UNIQUE INDEX "report_emails_once" ON "report_emails" USING btree ("workspace_id","address","kind",coalesce(location_id, group_id, user_id));--> statement-breakpoint
CREATE INDEX "report_emails_due_at_index" ON "report_emails" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "report_links_workspace_id_index" ON "report_links" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "reply_assignments_workspace_id_user_id_index" ON "reply_assignments" USING btree ("workspace_id","user_id");--> statement-breakpoint
CREATE INDEX "reply_assignments_location_id_index" ON "reply_assignments" USING btree ("location_id");--> statement-breakpoint
CREATE INDEX "reply_drafts_workspace_id_index" ON "reply_drafts" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "reply_drafts_location_id_index" ON "reply_drafts" USING btree ("location_id");--> statement-breakpoint
CREATE INDEX "review_syncs_workspace_id_index" ON "review_syncs" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "review_totals_workspace_id_index" ON "review_totals" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "reviews_newest" ON "reviews" USING btree ("workspace_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_of_location" ON "reviews" USING btree ("location_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_by_rating" ON "reviews" USING btree ("workspace_id","rating","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_unanswered" ON "reviews" USING btree ("workspace_id","created_at","id") WHERE answered_at is null;--> statement-breakpoint
CREATE INDEX "reviews_removed" ON "reviews" USING btree ("workspace_id","created_at","id") WHERE removed_at is not null;--> statement-breakpoint
CREATE INDEX "reviews_words" ON "reviews" USING gin ("words");--> statement-breakpoint
CREATE UNIQUE INDEX "saved_replies_name" ON "saved_replies" USING btree ("workspace_id",lower("name"));--> statement-breakpoint
CREATE INDEX "scores_workspace_id_index" ON "scores" USING btree ("workspace_id");--> statement-breakpoint
CREATE UNIQUE INDEX "crawl_lock" ON "crawls" USING btree ("site_id") WHERE state in ('queued', 'crawling');--> statement-breakpoint
CREATE INDEX "crawls_site_id_queued_at_index" ON "crawls" USING btree ("site_id","queued_at");--> statement-breakpoint
CREATE INDEX "issues_page_id_index" ON "issues" USING btree ("page_id");--> statement-breakpoint
CREATE INDEX "issues_site_id_rule_index" ON "issues" USING btree ("site_id","rule");--> statement-breakpoint
CREATE INDEX "pages_site_id_crawl_id_index" ON "pages" USING btree ("site_id","crawl_id");--> statement-breakpoint
CREATE INDEX "site_locations_location_id_index" ON "site_locations" USING btree ("location_id");--> statement-breakpoint
CREATE INDEX "invitations_workspace_id_index" ON "invitations" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "activity_workspace_id_at_id_index" ON "activity" USING btree ("workspace_id","at","id");--> statement-breakpoint
CREATE INDEX "members_user_id_index" ON "members" USING btree ("user_id");--> statement-breakpoint
CREATE POLICY "tenant" ON "alert_settings" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant" ON "alerts" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and case when target->>'type' = 'order'
  then (select nullif(current_setting('app.locations', true), '') is null) or (target->>'orderId')::uuid in (select id from orders)
  else ((select nullif(current_setting('app.locations', true), '') is null) or location_id in (select unnest(nullif(current_setting('app.locations', true), '')::uuid[]))) end);--> statement-breakpoint
CREATE POLICY "tenant" ON "profile_changes" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and ((select nullif(current_setting('app.locations', true), '') is null) or location_id in (select unnest(nullif(current_setting('app.locations', true), '')::uuid[]))));--> statement-breakpoint
CREATE POLICY "tenant" ON "search_term_syncs" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and ((select nullif(current_setting('app.locations', true), '') is null) or location_id in (select unnest(nullif(current_setting('app.locations', true), '')::uuid[]))));--> statement-breakpoint
CREATE POLICY "tenant" ON "search_terms" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and ((select nullif(current_setting('app.locations', true), '') is null) or location_id in (select unnest(nullif(current_setting('app.locations', true), '')::uuid[]))));--> statement-breakpoint
CREATE POLICY "tenant" ON "api_tokens" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant" ON "connections" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant" ON "cms_connections" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and ((select nullif(current_setting('app.locations', true), '') is null) or site_id in (select site_id from site_locations)));--> statement-breakpoint
CREATE POLICY "tenant" ON "fixes" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and ((select nullif(current_setting('app.locations', true), '') is null) or site_id in (select site_id from site_locations)));--> statement-breakpoint
CREATE POLICY "tenant" ON "growth_batches" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and (((select nullif(current_setting('app.locations', true), '') is null) or location_id in (select unnest(nullif(current_setting('app.locations', true), '')::uuid[]))) or ((select nullif(current_setting('app.locations', true), '') is null) or site_id in (select site_id from site_locations))));--> statement-breakpoint
CREATE POLICY "tenant" ON "domain_ratings" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and ((select nullif(current_setting('app.locations', true), '') is null) or site_id in (select site_id from site_locations)));--> statement-breakpoint
CREATE POLICY "tenant" ON "growth_lines" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (exists (select from growth_batches where growth_batches.id = batch_id));--> statement-breakpoint
CREATE POLICY "tenant" ON "google_profiles" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and (select nullif(current_setting('app.locations', true), '') is null));--> statement-breakpoint
CREATE POLICY "tenant" ON "group_locations" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and ((select nullif(current_setting('app.locations', true), '') is null) or group_id in (select unnest(nullif(current_setting('app.groups', true), '')::uuid[]))));--> statement-breakpoint
CREATE POLICY "tenant" ON "groups" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and ((select nullif(current_setting('app.locations', true), '') is null) or id in (select unnest(nullif(current_setting('app.groups', true), '')::uuid[]))));--> statement-breakpoint
CREATE POLICY "tenant" ON "locations" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and ((select nullif(current_setting('app.locations', true), '') is null) or id in (select unnest(nullif(current_setting('app.locations', true), '')::uuid[]))));--> statement-breakpoint
CREATE POLICY "tenant" ON "member_groups" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and (select nullif(current_setting('app.locations', true), '') is null));--> statement-breakpoint
CREATE POLICY "tenant" ON "profile_listings" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and (select nullif(current_setting('app.locations', true), '') is null));--> statement-breakpoint
CREATE POLICY "tenant" ON "checkouts" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (order_id in (select id from orders));--> statement-breakpoint
CREATE POLICY "tenant" ON "order_history" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (order_id in (select id from orders));--> statement-breakpoint
CREATE POLICY "tenant" ON "orders" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and ((select nullif(current_setting('app.locations', true), '') is null) or case
  when site_id is null then cardinality(location_ids) > 0 and location_ids <@ array(select id from locations)
  else ((select nullif(current_setting('app.locations', true), '') is null) or site_id in (select site_id from site_locations)) end));--> statement-breakpoint
CREATE POLICY "tenant" ON "payments" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (checkout_id in (select id from checkouts));--> statement-breakpoint
CREATE POLICY "read" ON "prices" AS PERMISSIVE FOR SELECT TO "local_seo_tenant" USING (true);--> statement-breakpoint
CREATE POLICY "tenant" ON "refunds" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (payment_ref in (select ref from payments));--> statement-breakpoint
CREATE POLICY "tenant" ON "metric_histories" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and ((select nullif(current_setting('app.locations', true), '') is null) or location_id in (select unnest(nullif(current_setting('app.locations', true), '')::uuid[]))));--> statement-breakpoint
CREATE POLICY "tenant" ON "metric_syncs" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and ((select nullif(current_setting('app.locations', true), '') is null) or location_id in (select unnest(nullif(current_setting('app.locations', true), '')::uuid[]))));--> statement-breakpoint
CREATE POLICY "tenant" ON "report_brands" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant" ON "report_emails" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and (location_id is null or ((select nullif(current_setting('app.locations', true), '') is null) or location_id in (select unnest(nullif(current_setting('app.locations', true), '')::uuid[]))))
      and (group_id is null or ((select nullif(current_setting('app.locations', true), '') is null) or group_id in (select unnest(nullif(current_setting('app.groups', true), '')::uuid[])))));--> statement-breakpoint
CREATE POLICY "tenant" ON "report_links" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and (location_id is null or ((select nullif(current_setting('app.locations', true), '') is null) or location_id in (select unnest(nullif(current_setting('app.locations', true), '')::uuid[]))))
      and (group_id is null or ((select nullif(current_setting('app.locations', true), '') is null) or group_id in (select unnest(nullif(current_setting('app.groups', true), '')::uuid[])))));--> statement-breakpoint
CREATE POLICY "tenant" ON "reply_assignments" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and ((select nullif(current_setting('app.locations', true), '') is null) or location_id in (select unnest(nullif(current_setting('app.locations', true), '')::uuid[]))));--> statement-breakpoint
CREATE POLICY "tenant" ON "reply_drafts" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and ((select nullif(current_setting('app.locations', true), '') is null) or location_id in (select unnest(nullif(current_setting('app.locations', true), '')::uuid[]))));--> statement-breakpoint
CREATE POLICY "tenant" ON "reply_settings" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant" ON "review_syncs" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and ((select nullif(current_setting('app.locations', true), '') is null) or location_id in (select unnest(nullif(current_setting('app.locations', true), '')::uuid[]))));--> statement-breakpoint
CREATE POLICY "tenant" ON "review_totals" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and ((select nullif(current_setting('app.locations', true), '') is null) or location_id in (select unnest(nullif(current_setting('app.locations', true), '')::uuid[]))));--> statement-breakpoint
CREATE POLICY "tenant" ON "reviews" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and ((select nullif(current_setting('app.locations', true), '') is null) or location_id in (select unnest(nullif(current_setting('app.locations', true), '')::uuid[]))));--> statement-breakpoint
CREATE POLICY "tenant" ON "saved_replies" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant" ON "scores" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and ((select nullif(current_setting('app.locations', true), '') is null) or location_id in (select unnest(nullif(current_setting('app.locations', true), '')::uuid[]))));--> statement-breakpoint
CREATE POLICY "tenant" ON "crawls" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and ((select nullif(current_setting('app.locations', true), '') is null) or site_id in (select site_id from site_locations)));--> statement-breakpoint
CREATE POLICY "tenant" ON "issues" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and ((select nullif(current_setting('app.locations', true), '') is null) or site_id in (select site_id from site_locations)));--> statement-breakpoint
CREATE POLICY "tenant" ON "pages" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and ((select nullif(current_setting('app.locations', true), '') is null) or site_id in (select site_id from site_locations)));--> statement-breakpoint
CREATE POLICY "tenant" ON "site_locations" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and ((select nullif(current_setting('app.locations', true), '') is null) or location_id in (select unnest(nullif(current_setting('app.locations', true), '')::uuid[]))));--> statement-breakpoint
CREATE POLICY "tenant" ON "sites" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and ((select nullif(current_setting('app.locations', true), '') is null) or id in (select site_id from site_locations)));--> statement-breakpoint
CREATE POLICY "tenant" ON "invitations" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid) and (select nullif(current_setting('app.locations', true), '') is null));--> statement-breakpoint
CREATE POLICY "tenant" ON "activity" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant" ON "members" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (workspace_id = (select nullif(current_setting('app.workspace', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant" ON "users" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (id in (select user_id from members));--> statement-breakpoint
CREATE POLICY "tenant" ON "workspaces" AS PERMISSIVE FOR ALL TO "local_seo_tenant" USING (id = (select nullif(current_setting('app.workspace', true), '')::uuid));--> statement-breakpoint
-- Keeps a history uncompressed and in its row's page, so that a slice costs one page read.
ALTER TABLE "metric_histories" SET (toast_tuple_target = 8160);--> statement-breakpoint
ALTER TABLE "metric_histories" ALTER COLUMN "counts" SET STORAGE EXTERNAL;
--> statement-breakpoint
-- Under row-level security the planner may not use an index for `@@`, which is not leakproof. A
-- view reads with its owner's rights, so this one can. It takes its rows' visibility from the
-- policy's own two settings.
CREATE VIEW "searchable_reviews" AS
SELECT "id", "location_id", "created_at", "answered_at", "removed_at", "rating", "words"
FROM "reviews"
WHERE "workspace_id" = (SELECT nullif(current_setting('app.workspace', true), '')::uuid)
  AND ((SELECT nullif(current_setting('app.locations', true), '') IS NULL)
    OR "location_id" IN (SELECT unnest(nullif(current_setting('app.locations', true), '')::uuid[])));--> statement-breakpoint
GRANT SELECT ON "searchable_reviews" TO "local_seo_tenant";
--> statement-breakpoint
-- Counters that a crash may lose, so they skip the log and its fsync.
ALTER TABLE "pacers" SET UNLOGGED;--> statement-breakpoint
ALTER TABLE "rate_limits" SET UNLOGGED;
