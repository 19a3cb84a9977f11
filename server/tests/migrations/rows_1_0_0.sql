-- Rows that version 1.0.0 stored, in the schema of migration 0001.

INSERT INTO organizations (id, name, created_at) VALUES
	('14f172ad-74cc-4f72-89ca-2734cb9a8de8', 'Organization-d4952057b6', '2027-01-10 13:38:28.61312+00');

INSERT INTO users (id, organization_id, email, display_name, role, is_active) VALUES
	('da545164-5ef2-4fc0-bbce-ae8518958bdc', '14f172ad-74cc-4f72-89ca-2734cb9a8de8', 'buyer@example.com', 'Buyer', 'member', true),
	('402fdaf6-e653-4795-a48c-5f9ddd47aadf', '14f172ad-74cc-4f72-89ca-2734cb9a8de8', 'admin@example.com', 'Administrator', 'admin', true);

INSERT INTO sites (id, organization_id, code, name, city, ship_to_address, blanket_po_number, blanket_po_remaining, blanket_po_amount, imported_blanket_po_remaining, currency, tax_rate, freight_fee) VALUES
	('afb0d006-1e08-4a1a-a245-b0502614baab', '14f172ad-74cc-4f72-89ca-2734cb9a8de8', 'ASH', 'North campus', 'Ashburn', '1 Dock Road, Ashburn', 'BPO-1', 9860.00, 10000.00, NULL, 'USD', 0, 0);

INSERT INTO orders (id, site_id, number, client_request_id, status, po_number, ship_to_address, currency, line_count, subtotal, tax, freight, total, failure, is_remainder_closed, created_by, created_at) VALUES
	('a97a5194-6f51-4eec-be1e-ffd241d6638e', 'afb0d006-1e08-4a1a-a245-b0502614baab', 'ASH-00001', 'f707dacd-d30a-4b4e-ac24-ffc283a6d615', 'shipped', 'BPO-1', '1 Dock Road, Ashburn', 'USD', 2, 140.00, 0.00, 0.00, 140.00, NULL, false, 'da545164-5ef2-4fc0-bbce-ae8518958bdc', '2027-01-10 13:38:28.771002+00'),
	('e45c4541-207a-47bf-9cb8-b2df2fd8f911', 'afb0d006-1e08-4a1a-a245-b0502614baab', 'ASH-00002', '2853b321-889d-4ea5-a992-008afff18362', 'failed', 'BPO-1', '1 Dock Road, Ashburn', 'USD', 0, 0.00, 0.00, 0.00, 0.00, '{"code": "product_unavailable", "problems": [{"code": "product_unavailable", "productId": "d0c7f05b-5d5e-486b-bb20-db929407be73", "storageUnitId": null, "orderId": null, "orderNumber": null, "updatedByName": null, "submittedPrice": null, "currentPrice": null, "moq": null}]}', false, 'da545164-5ef2-4fc0-bbce-ae8518958bdc', '2027-01-10 13:38:29.115023+00');

INSERT INTO blanket_po_entries (id, site_id, kind, amount, order_id, created_by, created_at) VALUES
	('1b1e5ecf-f5d8-475d-a560-0df570445229', 'afb0d006-1e08-4a1a-a245-b0502614baab', 'approval', -140.00, 'a97a5194-6f51-4eec-be1e-ffd241d6638e', '402fdaf6-e653-4795-a48c-5f9ddd47aadf', '2027-01-10 13:38:28.87006+00');

INSERT INTO carts (site_id, revision, order_count) VALUES
	('afb0d006-1e08-4a1a-a245-b0502614baab', 1, 2);

INSERT INTO suppliers (id, organization_id, name, order_email) VALUES
	('04985782-8a9a-416a-b785-bd8366980877', '14f172ad-74cc-4f72-89ca-2734cb9a8de8', 'Supplier-e2cd82f643', NULL);

INSERT INTO products (id, site_id, supplier_id, import_key, part_number, manufacturer, name, supplier_sku, gtin, pack_quantity, specs, unit_price, moq, lead_time_days, is_deleted, updated_at) VALUES
	('69280459-3c93-4fdb-8b4f-5d8d4a3135c6', 'afb0d006-1e08-4a1a-a245-b0502614baab', '04985782-8a9a-416a-b785-bd8366980877', 'SP-100', 'SP-100', 'Acme', 'Überspannungsschutz', NULL, NULL, 1, '{}', 10.00, 1, NULL, false, '2027-01-10 13:38:28.658075+00'),
	('feb415cd-8080-45d3-a4da-f1664b74bc4e', 'afb0d006-1e08-4a1a-a245-b0502614baab', '04985782-8a9a-416a-b785-bd8366980877', 'CAB-3M', 'CAB-3M', 'Acme', 'İZOLE KABLO', NULL, NULL, 1, '{}', 10.00, 5, NULL, false, '2027-01-10 13:38:28.66735+00');

INSERT INTO storage_units (id, site_id, product_id, building, module, unit_code, kind, barcode, restock_target, on_hand, imported_on_hand, counted_at, is_deleted, updated_at) VALUES
	('a13ed0c0-3503-4590-95d0-28f3a423ef29', 'afb0d006-1e08-4a1a-a245-b0502614baab', NULL, 'B1', 'M1', 'A-01', 'bin', 'BIN-1', 50, 3, 0, NULL, false, '2027-01-10 13:38:28.994842+00');

INSERT INTO cart_allocations (site_id, product_id, storage_unit_id, quantity, version, revision, order_id, updated_by, updated_at) VALUES
	('afb0d006-1e08-4a1a-a245-b0502614baab', '69280459-3c93-4fdb-8b4f-5d8d4a3135c6', 'a13ed0c0-3503-4590-95d0-28f3a423ef29', 0, 1, 1, 'a97a5194-6f51-4eec-be1e-ffd241d6638e', 'da545164-5ef2-4fc0-bbce-ae8518958bdc', '2027-01-10 13:38:28.781052+00'),
	('afb0d006-1e08-4a1a-a245-b0502614baab', 'feb415cd-8080-45d3-a4da-f1664b74bc4e', 'a13ed0c0-3503-4590-95d0-28f3a423ef29', 0, 1, 1, 'a97a5194-6f51-4eec-be1e-ffd241d6638e', 'da545164-5ef2-4fc0-bbce-ae8518958bdc', '2027-01-10 13:38:28.781052+00');

INSERT INTO catalog_clocks (site_id, last_timestamp) VALUES
	('afb0d006-1e08-4a1a-a245-b0502614baab', '2027-01-10 13:38:28.994842+00');

INSERT INTO invoices (id, site_id, supplier_id, order_id, number, date, due_date, status, currency, subtotal, total, pdf_key, paid_at, created_by, created_at) VALUES
	('4edd3c6c-4d8c-4a5c-9196-1edd51349ca2', 'afb0d006-1e08-4a1a-a245-b0502614baab', '04985782-8a9a-416a-b785-bd8366980877', 'a97a5194-6f51-4eec-be1e-ffd241d6638e', 'INV-1', '2026-03-02', NULL, 'open', 'USD', 10.00, 15.00, '38226db05be74c2ca5d986becb93d16e.pdf', NULL, '402fdaf6-e653-4795-a48c-5f9ddd47aadf', '2027-01-10 13:38:29.046459+00');

INSERT INTO invoice_charges (id, invoice_id, "position", label, amount) VALUES
	('cc55f663-72a1-4873-89d1-11b12f5e658d', '4edd3c6c-4d8c-4a5c-9196-1edd51349ca2', 0, 'Freight', 5.00);

INSERT INTO order_lines (id, order_id, product_id, supplier_id, "position", name, part_number, manufacturer, supplier_sku, quantity, unit_price, amount) VALUES
	('a93dce21-3869-4b13-9047-f4f074246d52', 'a97a5194-6f51-4eec-be1e-ffd241d6638e', '69280459-3c93-4fdb-8b4f-5d8d4a3135c6', '04985782-8a9a-416a-b785-bd8366980877', 0, 'Überspannungsschutz', 'SP-100', 'Acme', NULL, 4, 10.00, 40.00),
	('d21cc1a6-09f7-4f02-9062-d8b36621c382', 'a97a5194-6f51-4eec-be1e-ffd241d6638e', 'feb415cd-8080-45d3-a4da-f1664b74bc4e', '04985782-8a9a-416a-b785-bd8366980877', 1, 'İZOLE KABLO', 'CAB-3M', 'Acme', NULL, 10, 10.00, 100.00);

INSERT INTO invoice_lines (id, invoice_id, order_line_id, "position", description, quantity, unit_price, amount) VALUES
	('afa1ce22-d64b-44fd-b8e9-b5a0d56fd60a', '4edd3c6c-4d8c-4a5c-9196-1edd51349ca2', NULL, 0, 'Patch cable', 1, 10.00, 10.00);

INSERT INTO media (key, site_id, mime_type, has_thumbnail, created_by, created_at) VALUES
	('f8ab195b99154745b3f851d509e42193', 'afb0d006-1e08-4a1a-a245-b0502614baab', 'image/png', true, 'da545164-5ef2-4fc0-bbce-ae8518958bdc', '2027-01-10 13:38:28.96332+00');

INSERT INTO notifications (id, user_id, site_id, type, target_type, target_id, title, body, read, created_at) VALUES
	('0ce8cee6-9564-4920-b6e2-fe7fd23451f8', 'da545164-5ef2-4fc0-bbce-ae8518958bdc', 'afb0d006-1e08-4a1a-a245-b0502614baab', 'order_approved', 'order', 'a97a5194-6f51-4eec-be1e-ffd241d6638e', 'Order ASH-00001 was approved', 'It is ready for the supplier to ship.', false, '2027-01-10 13:38:28.865894+00'),
	('73272cd4-59be-4780-be67-490e5ec121c1', 'da545164-5ef2-4fc0-bbce-ae8518958bdc', 'afb0d006-1e08-4a1a-a245-b0502614baab', 'order_shipped', 'order', 'a97a5194-6f51-4eec-be1e-ffd241d6638e', 'Order ASH-00001 has shipped', 'Open the order to track it.', false, '2027-01-10 13:38:28.901694+00'),
	('dd7030c6-ce0e-47d0-9eec-eb0aea03a306', 'da545164-5ef2-4fc0-bbce-ae8518958bdc', 'afb0d006-1e08-4a1a-a245-b0502614baab', 'shipment_created', 'shipment', '3f04a20c-833e-47f9-9a6e-6efb94d6e9fe', 'Shipment ASH-00001-S1 is on its way', 'From Supplier-e2cd82f643, by UPS.', false, '2027-01-10 13:38:28.921826+00'),
	('b9adbb32-85e7-4778-962a-55a9f9c67ac3', 'da545164-5ef2-4fc0-bbce-ae8518958bdc', 'afb0d006-1e08-4a1a-a245-b0502614baab', 'shipment_created', 'shipment', 'f35d005d-a80a-4f47-bd73-3f990494b458', 'Shipment ASH-00001-S2 is on its way', 'From Supplier-e2cd82f643, by UPS.', false, '2027-01-10 13:38:28.938066+00'),
	('01d3fa1d-684b-4ad6-8115-c0e9113e611e', 'da545164-5ef2-4fc0-bbce-ae8518958bdc', 'afb0d006-1e08-4a1a-a245-b0502614baab', 'invoice_posted', 'invoice', '4edd3c6c-4d8c-4a5c-9196-1edd51349ca2', 'New invoice INV-1', 'Supplier-e2cd82f643 · $15.00', false, '2027-01-10 13:38:29.064123+00'),
	('e9a67415-f0e4-4212-a12d-9bf49835229e', 'da545164-5ef2-4fc0-bbce-ae8518958bdc', 'afb0d006-1e08-4a1a-a245-b0502614baab', 'order_failed', 'order', 'e45c4541-207a-47bf-9cb8-b2df2fd8f911', 'Order ASH-00002 was not placed', 'A product is no longer in the catalog.', false, '2027-01-10 13:38:29.118018+00');

INSERT INTO order_allocations (id, order_line_id, storage_unit_id, "position", quantity, received_quantity, cancelled_quantity, base_version) VALUES
	('51d2e35a-b63d-4df9-83ad-a28fdd66d7c9', 'd21cc1a6-09f7-4f02-9062-d8b36621c382', 'a13ed0c0-3503-4590-95d0-28f3a423ef29', 0, 10, 0, 0, 0),
	('0d4b9dba-32be-428d-a580-eb6589490b6f', 'a93dce21-3869-4b13-9047-f4f074246d52', 'a13ed0c0-3503-4590-95d0-28f3a423ef29', 0, 4, 3, 0, 0);

INSERT INTO order_events (id, order_id, status, reason, created_by, created_at) VALUES
	('ed5609a2-664d-454f-9d7c-2ce8c3876261', 'a97a5194-6f51-4eec-be1e-ffd241d6638e', 'pending', NULL, 'da545164-5ef2-4fc0-bbce-ae8518958bdc', '2027-01-10 13:38:28.773922+00'),
	('d0ac0dbb-4906-47d1-8999-d421b751c8d3', 'a97a5194-6f51-4eec-be1e-ffd241d6638e', 'approved', NULL, '402fdaf6-e653-4795-a48c-5f9ddd47aadf', '2027-01-10 13:38:28.862546+00'),
	('5414602a-72ce-44b4-9440-e05f28df3d0e', 'a97a5194-6f51-4eec-be1e-ffd241d6638e', 'shipped', NULL, '402fdaf6-e653-4795-a48c-5f9ddd47aadf', '2027-01-10 13:38:28.900569+00'),
	('15e0b4ff-7533-40ff-953b-c17043ab1601', 'e45c4541-207a-47bf-9cb8-b2df2fd8f911', 'failed', NULL, 'da545164-5ef2-4fc0-bbce-ae8518958bdc', '2027-01-10 13:38:29.116135+00');

INSERT INTO shipments (id, site_id, order_id, client_request_id, supplier_id, number, carrier, tracking_number, sscc, status, eta, arrived_at, created_at) VALUES
	('f35d005d-a80a-4f47-bd73-3f990494b458', 'afb0d006-1e08-4a1a-a245-b0502614baab', 'a97a5194-6f51-4eec-be1e-ffd241d6638e', NULL, '04985782-8a9a-416a-b785-bd8366980877', 'ASH-00001-S2', 'UPS', '7701', NULL, 'in_transit', '2027-03-01', NULL, '2027-01-10 13:38:28.93306+00'),
	('3f04a20c-833e-47f9-9a6e-6efb94d6e9fe', 'afb0d006-1e08-4a1a-a245-b0502614baab', 'a97a5194-6f51-4eec-be1e-ffd241d6638e', NULL, '04985782-8a9a-416a-b785-bd8366980877', 'ASH-00001-S1', 'UPS', '1z 999 aa1', '006141411234567890', 'partially_received', '2027-03-01', '2027-01-10 13:38:28.96557+00', '2027-01-10 13:38:28.907779+00');

INSERT INTO receipts (id, shipment_id, client_request_id, received_at, created_by, created_at, reversed_by, reversed_at) VALUES
	('e3a13654-dd73-4b08-900e-fd314909c385', '3f04a20c-833e-47f9-9a6e-6efb94d6e9fe', '1b20a37f-bd77-4006-b761-7553d3091269', '2027-01-10 13:38:28.96557+00', 'da545164-5ef2-4fc0-bbce-ae8518958bdc', '2027-01-10 13:38:28.978374+00', NULL, NULL);

INSERT INTO shipment_lines (id, shipment_id, order_line_id, expected_qty, received_qty, damaged_quantity, is_closed_short, note) VALUES
	('19925841-6000-4d73-a689-7c5c1f25e661', 'f35d005d-a80a-4f47-bd73-3f990494b458', 'd21cc1a6-09f7-4f02-9062-d8b36621c382', 10, 0, 0, false, NULL),
	('636a02e5-25e8-4e5c-863f-3da500265c7b', '3f04a20c-833e-47f9-9a6e-6efb94d6e9fe', 'a93dce21-3869-4b13-9047-f4f074246d52', 4, 3, 1, false, 'Crushed box');

INSERT INTO receipt_lines (id, receipt_id, shipment_line_id, quantity, damaged_quantity, is_closed_short, note, image_keys) VALUES
	('4b3dbcf4-3642-498e-8e8e-1fdb32ded487', 'e3a13654-dd73-4b08-900e-fd314909c385', '636a02e5-25e8-4e5c-863f-3da500265c7b', 3, 1, false, 'Crushed box', '{f8ab195b99154745b3f851d509e42193}');

INSERT INTO site_memberships (user_id, site_id) VALUES
	('da545164-5ef2-4fc0-bbce-ae8518958bdc', 'afb0d006-1e08-4a1a-a245-b0502614baab');

INSERT INTO stock_movements (id, storage_unit_id, kind, quantity, applied_change, occurred_at, receipt_id, order_allocation_id, client_request_id, created_by, created_at) VALUES
	('c8c7bc1b-619d-493a-87c7-c67d9bb2471b', 'a13ed0c0-3503-4590-95d0-28f3a423ef29', 'receipt', 3, 3, '2027-01-10 13:38:28.96557+00', 'e3a13654-dd73-4b08-900e-fd314909c385', '0d4b9dba-32be-428d-a580-eb6589490b6f', NULL, 'da545164-5ef2-4fc0-bbce-ae8518958bdc', '2027-01-10 13:38:29.00133+00');

INSERT INTO tickets (id, site_id, client_request_id, category, subject, status, order_id, shipment_id, invoice_id, created_by, created_at) VALUES
	('452d74f5-2c90-4621-9584-f30afa0e8edc', 'afb0d006-1e08-4a1a-a245-b0502614baab', '7a7bb20b-415a-4553-b4bf-263c944f7759', 'order_issue', 'Short delivery', 'open', NULL, NULL, NULL, 'da545164-5ef2-4fc0-bbce-ae8518958bdc', '2027-01-10 13:38:29.085626+00');

INSERT INTO ticket_messages (id, ticket_id, client_request_id, author_id, author_role, body, image_keys, sent_at) VALUES
	('4d47b62f-7d90-47bb-9520-e7b3249a34a1', '452d74f5-2c90-4621-9584-f30afa0e8edc', '7a7bb20b-415a-4553-b4bf-263c944f7759', 'da545164-5ef2-4fc0-bbce-ae8518958bdc', 'user', 'Two cables are missing.', '{}', '2027-01-10 13:38:29.089504+00');

INSERT INTO ticket_participants (ticket_id, user_id, has_unread_reply) VALUES
	('452d74f5-2c90-4621-9584-f30afa0e8edc', 'da545164-5ef2-4fc0-bbce-ae8518958bdc', false);
