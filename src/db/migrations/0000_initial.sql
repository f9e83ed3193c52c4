CREATE TABLE `audit_items` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`audit_id` text NOT NULL,
	`question_key` text NOT NULL,
	`answer` text,
	`note` text,
	`task_id` text
);
--> statement-breakpoint
CREATE INDEX `audit_items_by_audit` ON `audit_items` (`audit_id`);--> statement-breakpoint
CREATE TABLE `audits` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`date` text NOT NULL,
	`status` text NOT NULL,
	`auditor` text,
	`finalized_at` text
);
--> statement-breakpoint
CREATE TABLE `buyer_payments` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`buyer_id` text NOT NULL,
	`date` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `buyer_payments_by_buyer` ON `buyer_payments` (`buyer_id`,`date`);--> statement-breakpoint
CREATE TABLE `buyers` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`name` text NOT NULL,
	`contact` text
);
--> statement-breakpoint
CREATE TABLE `harvests` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`picking_id` text NOT NULL,
	`trace_code` text NOT NULL,
	`batch_id` text NOT NULL,
	`tunnel_id` text,
	`date` text NOT NULL,
	`picked_at` text,
	`grade` text NOT NULL,
	`marketable_grams` integer NOT NULL,
	`waste_grams` integer NOT NULL,
	`price_per_kg_cents` integer,
	`buyer_id` text
);
--> statement-breakpoint
CREATE INDEX `harvests_by_picking` ON `harvests` (`picking_id`);--> statement-breakpoint
CREATE INDEX `harvests_by_trace_code` ON `harvests` (`trace_code`);--> statement-breakpoint
CREATE INDEX `harvests_by_date` ON `harvests` (`date`,`picking_id`);--> statement-breakpoint
CREATE INDEX `harvests_by_batch` ON `harvests` (`batch_id`,`date`);--> statement-breakpoint
CREATE INDEX `harvests_without_price` ON `harvests` (`date`,`picking_id`) WHERE price_per_kg_cents is null;--> statement-breakpoint
CREATE INDEX `harvests_by_buyer` ON `harvests` (`buyer_id`,`deleted`,`date`,`marketable_grams`,`price_per_kg_cents`);--> statement-breakpoint
CREATE TABLE `market_prices` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`crop_id` text NOT NULL,
	`date` text NOT NULL,
	`price_per_kg_cents` integer NOT NULL,
	`market` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `market_prices_by_crop` ON `market_prices` (`crop_id`,`date`);--> statement-breakpoint
CREATE INDEX `market_prices_by_date` ON `market_prices` (`date`);--> statement-breakpoint
CREATE TABLE `phi_overrides` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`picking_id` text NOT NULL,
	`reason` text NOT NULL,
	`application_ids` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `phi_overrides_by_picking` ON `phi_overrides` (`picking_id`);--> statement-breakpoint
CREATE TABLE `record_versions` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`record_type` text NOT NULL,
	`record_id` text NOT NULL,
	`version` text NOT NULL,
	`reviewed` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `record_versions_by_record` ON `record_versions` (`record_id`,`reviewed`);--> statement-breakpoint
CREATE INDEX `record_versions_by_reviewed` ON `record_versions` (`reviewed`,`updated_at`,`record_type`,`deleted`);--> statement-breakpoint
CREATE TABLE `budgets` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`category` text NOT NULL,
	`month` text NOT NULL,
	`amount_cents` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `budgets_by_month` ON `budgets` (`month`);--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`category` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`date` text NOT NULL,
	`note` text,
	`batch_id` text,
	`tunnel_id` text,
	`stock_lot_id` text
);
--> statement-breakpoint
CREATE INDEX `expenses_by_date` ON `expenses` (`date`);--> statement-breakpoint
CREATE INDEX `expenses_by_link` ON `expenses` (`batch_id`,`tunnel_id`,`date`);--> statement-breakpoint
CREATE INDEX `expenses_by_stock_lot` ON `expenses` (`stock_lot_id`);--> statement-breakpoint
CREATE TABLE `loan_repayments` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`loan_id` text NOT NULL,
	`date` text NOT NULL,
	`amount_cents` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `loan_repayments_by_loan` ON `loan_repayments` (`loan_id`,`date`);--> statement-breakpoint
CREATE TABLE `loans` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`lender` text NOT NULL,
	`principal_cents` integer NOT NULL,
	`rate_basis_points` integer NOT NULL,
	`interest_method` text NOT NULL,
	`term_months` integer,
	`start_date` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `subsidies` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`source` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`date` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `worker_payments` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`worker_id` text NOT NULL,
	`type` text NOT NULL,
	`date` text NOT NULL,
	`half_day_count` integer NOT NULL,
	`earned_cents` integer NOT NULL,
	`amount_cents` integer NOT NULL,
	`note` text,
	`batch_id` text,
	`tunnel_id` text
);
--> statement-breakpoint
CREATE INDEX `worker_payments_by_worker` ON `worker_payments` (`worker_id`,`deleted`,`date`,`earned_cents`,`amount_cents`);--> statement-breakpoint
CREATE INDEX `worker_payments_by_link` ON `worker_payments` (`batch_id`,`tunnel_id`,`date`);--> statement-breakpoint
CREATE INDEX `worker_payments_by_date` ON `worker_payments` (`date`);--> statement-breakpoint
CREATE TABLE `workers` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`name` text NOT NULL,
	`daily_rate_cents` integer NOT NULL,
	`contact` text
);
--> statement-breakpoint
CREATE TABLE `nursery_beds` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`name` text NOT NULL,
	`capacity` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `season_plans` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`season` text NOT NULL,
	`crop_id` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`target_bags` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `seedlings` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`bed_id` text NOT NULL,
	`crop_id` text NOT NULL,
	`batch_id` text,
	`sown_count` integer NOT NULL,
	`lost_count` integer NOT NULL,
	`sown_date` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `seedlings_by_bed` ON `seedlings` (`bed_id`);--> statement-breakpoint
CREATE TABLE `health_issues` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`plant_id` text NOT NULL,
	`report_id` text NOT NULL,
	`type` text NOT NULL,
	`severity` integer NOT NULL,
	`name` text,
	`note` text,
	`date` text NOT NULL,
	`resolved_on` text
);
--> statement-breakpoint
CREATE INDEX `health_issues_by_plant` ON `health_issues` (`plant_id`);--> statement-breakpoint
CREATE INDEX `health_issues_by_report` ON `health_issues` (`report_id`);--> statement-breakpoint
CREATE INDEX `health_issues_by_resolved_on` ON `health_issues` (`resolved_on`,`date`);--> statement-breakpoint
CREATE TABLE `measurements` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`plant_id` text NOT NULL,
	`date` text NOT NULL,
	`height_mm` integer,
	`leaf_count` integer,
	`fruit_count` integer
);
--> statement-breakpoint
CREATE INDEX `measurements_by_plant` ON `measurements` (`plant_id`,`date`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`owner_type` text NOT NULL,
	`owner_id` text NOT NULL,
	`remote_path` text,
	`taken_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photos_by_owner` ON `photos` (`owner_id`);--> statement-breakpoint
CREATE TABLE `batches` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`crop_id` text NOT NULL,
	`name` text NOT NULL,
	`status` text NOT NULL,
	`sow_date` text,
	`transplant_date` text,
	`planned_bags` integer,
	`variety` text,
	`seed_lot` text,
	`season_plan_id` text,
	`completed_on` text
);
--> statement-breakpoint
CREATE TABLE `crops` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`name` text NOT NULL,
	`scientific_name` text,
	`days_to_harvest` integer NOT NULL,
	`nursery_days` integer,
	`illustration` text
);
--> statement-breakpoint
CREATE TABLE `plants` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`batch_id` text NOT NULL,
	`bag_id` text,
	`tunnel_id` text,
	`seedling_id` text,
	`seq` integer NOT NULL,
	`code` text NOT NULL,
	`stage` text NOT NULL,
	`health` text NOT NULL,
	`stage_changed_at` text NOT NULL,
	`planted_on` text NOT NULL,
	`ended_on` text,
	`history` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `plants_by_bag` ON `plants` (`bag_id`,`seq`);--> statement-breakpoint
CREATE INDEX `plants_by_batch` ON `plants` (`batch_id`,`deleted`,`tunnel_id`,`planted_on`,`ended_on`,`stage`,`health`);--> statement-breakpoint
CREATE INDEX `plants_by_tunnel` ON `plants` (`tunnel_id`,`deleted`,`ended_on`,`batch_id`,`stage`,`health`);--> statement-breakpoint
CREATE INDEX `living_plants_by_tunnel_and_bag` ON `plants` (`tunnel_id`,`deleted`,`ended_on`,`bag_id`) WHERE ended_on is null;--> statement-breakpoint
CREATE INDEX `plants_by_seedling` ON `plants` (`seedling_id`,`deleted`) WHERE seedling_id is not null;--> statement-breakpoint
CREATE TABLE `applications` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`product_id` text NOT NULL,
	`lot_id` text NOT NULL,
	`tank_id` text NOT NULL,
	`target_type` text NOT NULL,
	`target_id` text NOT NULL,
	`planned_dose_base_units` integer,
	`actual_dose_base_units` integer NOT NULL,
	`unit` text NOT NULL,
	`method` text NOT NULL,
	`temp_c` real,
	`humidity_pct` real,
	`wind_ms` real,
	`rei_hours` integer NOT NULL,
	`phi_days` integer NOT NULL,
	`applied_at` text NOT NULL,
	`operator` text,
	`reason` text,
	`water_ml` integer,
	`irrigation_log_id` text,
	`delete_reason` text
);
--> statement-breakpoint
CREATE INDEX `applications_by_lot` ON `applications` (`lot_id`,`applied_at`,`actual_dose_base_units`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `applications_by_applied_at` ON `applications` (`applied_at`);--> statement-breakpoint
CREATE INDEX `applications_by_target` ON `applications` (`target_id`,`applied_at`);--> statement-breakpoint
CREATE INDEX `applications_by_product` ON `applications` (`product_id`,`applied_at`,`actual_dose_base_units`,`deleted`);--> statement-breakpoint
CREATE INDEX `applications_by_tank` ON `applications` (`tank_id`);--> statement-breakpoint
CREATE INDEX `applications_by_irrigation_log` ON `applications` (`irrigation_log_id`,`applied_at`);--> statement-breakpoint
CREATE INDEX `manual_applications_by_product` ON `applications` (`product_id`,`applied_at`) WHERE irrigation_log_id is null;--> statement-breakpoint
CREATE INDEX `applications_by_rei_end` ON `applications` (unixepoch(applied_at) + rei_hours * 3600) WHERE deleted = 0 and rei_hours > 0;--> statement-breakpoint
CREATE INDEX `applications_by_phi_end` ON `applications` (`target_id`,unixepoch(applied_at) + phi_days * 86400,`applied_at`) WHERE deleted = 0 and phi_days > 0;--> statement-breakpoint
CREATE INDEX `applications_with_plant_phi` ON `applications` (`target_type`,`target_id`) WHERE deleted = 0 and phi_days > 0 and target_type = 'plant';--> statement-breakpoint
CREATE TABLE `products` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`unit` text NOT NULL,
	`reorder_level_base_units` integer NOT NULL,
	`supplier` text,
	`supplier_contact` text,
	`active_ingredient` text,
	`registration_number` text
);
--> statement-breakpoint
CREATE TABLE `stock_adjustments` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`lot_id` text NOT NULL,
	`type` text NOT NULL,
	`delta_base_units` integer NOT NULL,
	`date` text NOT NULL,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `stock_adjustments_by_lot` ON `stock_adjustments` (`lot_id`);--> statement-breakpoint
CREATE TABLE `stock_lots` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`product_id` text NOT NULL,
	`lot_number` text,
	`received_base_units` integer NOT NULL,
	`received_on` text NOT NULL,
	`expiry` text
);
--> statement-breakpoint
CREATE INDEX `stock_lots_by_product` ON `stock_lots` (`product_id`);--> statement-breakpoint
CREATE TABLE `bags` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`tunnel_id` text NOT NULL,
	`row_id` text NOT NULL,
	`position` integer NOT NULL,
	`volume_ml` integer,
	`code` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `bags_by_tunnel` ON `bags` (`tunnel_id`,`deleted`);--> statement-breakpoint
CREATE INDEX `bags_by_row` ON `bags` (`row_id`,`position`);--> statement-breakpoint
CREATE TABLE `farms` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`name` text,
	`currency` text NOT NULL,
	`language` text NOT NULL,
	`lat` real,
	`lon` real
);
--> statement-breakpoint
CREATE TABLE `rows` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`tunnel_id` text NOT NULL,
	`index` integer NOT NULL,
	`bag_spacing_mm` integer
);
--> statement-breakpoint
CREATE INDEX `rows_by_tunnel` ON `rows` (`tunnel_id`,`index`);--> statement-breakpoint
CREATE TABLE `tunnels` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`name` text NOT NULL,
	`code` text NOT NULL,
	`length_mm` integer,
	`width_mm` integer
);
--> statement-breakpoint
CREATE TABLE `photo_uploads` (
	`photo_id` text PRIMARY KEY NOT NULL,
	`error_code` text,
	`error_detail` text
);
--> statement-breakpoint
CREATE TABLE `sync_queue` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`record_id` text NOT NULL,
	`record_type` text NOT NULL,
	`priority` integer NOT NULL,
	`error_code` text,
	`error_detail` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sync_queue_record_id_unique` ON `sync_queue` (`record_id`);--> statement-breakpoint
CREATE INDEX `sync_queue_by_priority` ON `sync_queue` (`error_code`,`priority`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`farm_id` text PRIMARY KEY NOT NULL,
	`device_id` text NOT NULL,
	`cursor` text,
	`epoch` text,
	`clock_offset_ms` integer DEFAULT 0 NOT NULL,
	`last_synced_at` text
);
--> statement-breakpoint
CREATE TABLE `care_plan_steps` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`type` text NOT NULL,
	`title` text,
	`note` text,
	`repeat` text NOT NULL,
	`repeat_interval` integer NOT NULL,
	`repeat_weekdays` text,
	`trigger_stage` text,
	`trigger_days_after_planting` integer,
	`crop_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `task_rules` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`type` text NOT NULL,
	`title` text,
	`note` text,
	`repeat` text NOT NULL,
	`repeat_interval` integer NOT NULL,
	`repeat_weekdays` text,
	`trigger_stage` text,
	`trigger_days_after_planting` integer,
	`target_type` text NOT NULL,
	`target_id` text NOT NULL,
	`starts_at` text NOT NULL,
	`care_plan_step_id` text
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`type` text NOT NULL,
	`title` text,
	`note` text,
	`repeat` text NOT NULL,
	`repeat_interval` integer NOT NULL,
	`repeat_weekdays` text,
	`target_type` text NOT NULL,
	`target_id` text NOT NULL,
	`batch_id` text,
	`due_date` text NOT NULL,
	`series_id` text,
	`series_start_date` text,
	`rule_id` text,
	`status` text NOT NULL,
	`done_at` text,
	`done_note` text
);
--> statement-breakpoint
CREATE INDEX `tasks_by_status` ON `tasks` (`status`,`deleted`,`due_date`,`rule_id`,`batch_id`,`repeat`);--> statement-breakpoint
CREATE INDEX `tasks_by_due_date` ON `tasks` (`due_date`,`type`);--> statement-breakpoint
CREATE INDEX `tasks_by_target` ON `tasks` (`target_id`,`status`,`due_date`);--> statement-breakpoint
CREATE INDEX `tasks_by_batch` ON `tasks` (`batch_id`,`status`,`due_date`) WHERE batch_id is not null;--> statement-breakpoint
CREATE INDEX `tasks_by_series` ON `tasks` (`series_id`,`status`,`deleted`) WHERE series_id is not null;--> statement-breakpoint
CREATE INDEX `tasks_by_done_at` ON `tasks` (`done_at`) WHERE done_at is not null;--> statement-breakpoint
CREATE TABLE `fertigation_recipes` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`name` text NOT NULL,
	`ec_target` real,
	`ph_target` real,
	`items` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `irrigation_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`generated` integer NOT NULL,
	`revision` text,
	`tunnel_id` text NOT NULL,
	`date` text NOT NULL,
	`volume_ml` integer NOT NULL,
	`minutes` integer,
	`recipe_id` text,
	`measured_ec` real,
	`measured_ph` real
);
--> statement-breakpoint
CREATE INDEX `irrigation_logs_by_date` ON `irrigation_logs` (`date`);--> statement-breakpoint
CREATE INDEX `irrigation_logs_by_tunnel` ON `irrigation_logs` (`tunnel_id`,`date`);