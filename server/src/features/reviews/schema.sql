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
