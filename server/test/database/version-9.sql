-- The data of a released database, version 9, with a row in every table. Never change it to suit a migration.
INSERT INTO users (id, auth_id, role, display_name, locale, email, phone, password_hash, notify_offers, created_at) VALUES
  (1, 'auth-1', 'shopper', 'Test Shopper', 'ar', 'shopper@wislet.test', '+9613123456', 'hash', 0, '2027-01-07T08:00:00.000Z'),
  (2, 'auth-2', 'shopper', 'Other Shopper', 'en', 'other@wislet.test', NULL, NULL, 1, '2027-01-07T08:00:00.000Z'),
  (3, 'auth-3', 'operator', 'Test Operator', 'en', 'operator@wislet.test', NULL, 'hash', 1, '2027-01-07T08:00:00.000Z');
INSERT INTO token_pairs VALUES (1, 1, 'session', 'access', 'refresh', '2027-01-07T09:00:00.000Z', '2027-04-07T08:00:00.000Z', 0);
INSERT INTO verification_codes VALUES (1, 'sms', 'recipient', 'code', 2, '2027-01-07T08:00:00.000Z');
INSERT INTO sign_in_failures VALUES ('email', '2027-01-07T08:00:00.000Z');
INSERT INTO audit_entries VALUES (1, 3, 'updateSettings', 'Change the settings', '/operator/settings', '{"lbpPerUsd":89500}', '2027-01-07T08:00:00.000Z');
UPDATE settings SET lbp_per_usd = 90000, business_name = 'Wislet SAL', business_address = 'Beirut',
  business_phone = '01 234 567', business_registration_number = '1001';
INSERT INTO media VALUES
  ('/media/public/000000000000000000000001', NULL, 'product', 1, '2027-01-07T08:00:00.000Z'),
  ('/media/public/000000000000000000000002', 1, 'post', 1, '2027-01-07T08:00:00.000Z'),
  ('/media/public/000000000000000000000003', 1, 'logo', 1, '2027-01-07T08:00:00.000Z'),
  ('/media/private/000000000000000000000004', 1, 'support', 1, '2027-01-07T08:00:00.000Z');

INSERT INTO stores VALUES (1, 'Test Store', '/media/public/000000000000000000000003', 'TR', 0, 0, 10, 14);
INSERT INTO products VALUES (1, 1, 'tops', 'fashion', 1, 1, 1020, 1500, '/media/public/000000000000000000000001', '2027-01-07T08:00:00.000Z',
  'Linen shirt', 'قميص كتان', 'linen-shirt', '[]', 'A light shirt.', '');
INSERT INTO variants VALUES
  (1, 1, 1, 8, 1020, 1500, 400, 'SHIRT-M', '{"size":"M"}', '[["size","m"]]', 96, 80, NULL, NULL),
  (2, 1, 1, 4, 1200, NULL, NULL, 'SHIRT-L', '{"size":"L"}', '[["size","l"]]', 102, 88, NULL, NULL);
INSERT INTO product_images VALUES
  (1, 1, 0, NULL, 'https://supplier.test/cover.jpg', NULL),
  (2, 1, 1, '/media/public/000000000000000000000001', NULL, NULL),
  (3, 1, 2, NULL, 'https://supplier.test/back.jpg', NULL);
INSERT INTO jobs (type, payload, run_at) VALUES
  ('download_product_image', '{"imageId":"3"}', '2027-01-07T08:00:00.000Z'),
  ('download_product_image', '{"imageId":"1"}', '2027-01-06T08:00:00.000Z');
INSERT INTO product_search (rowid, title_en, title_ar, details, description) VALUES (1, 'linen shirt', 'قميص كتان', 'm l', 'a light shirt');
INSERT INTO product_search_documents VALUES (1, 1, 2, 2, 1);
INSERT INTO image_features VALUES (1, '/media/public/000000000000000000000001', x'0102', x'0304');
INSERT INTO image_hashes VALUES (1, x'0506');
INSERT INTO catalog_imports VALUES (1, 'completed', 'products.csv', 'staging', 1, 1, '2027-01-07T08:00:00.000Z', '{}', '{}', '{}');

UPDATE delivery_rates SET base_cents = 300, available = 1 WHERE governorate = 'beirut';
INSERT INTO addresses VALUES (1, 1, 'Test Recipient', 'beirut', 'Mar Mikhael', 'Armenia Street', 'Olive building', '3', '', '+9613123456', 1);
INSERT INTO cart_lines VALUES (1, 1, 2, 1, 1200, '2027-01-07T08:00:00.000Z');
-- Order 1 is anonymised and cancelled. Order 2 is open, and its lines are not in variant order.
INSERT INTO orders VALUES
  (1, NULL, NULL, '', 'cancelled', 1000, 300, 1300, NULL, NULL, NULL, '2027-01-07T08:00:00.000Z', '', 'beirut', '', '', '', '', '', ''),
  (2, 1, 'order-key', '1:3540', 'placed', 3240, 300, 3540, 89500, '2027-01-17T08:00:00.000Z', '2027-01-21T08:00:00.000Z', '2027-01-07T08:00:00.000Z',
    'Test Recipient', 'beirut', 'Mar Mikhael', 'Armenia Street', 'Olive building', '3', '', '+9613123456');
INSERT INTO order_lines VALUES
  (1, 0, 1, 1, 1, 1, 1000, 400, 'Test Store', 'Linen shirt', '', '{"size":"M"}', 'SHIRT-M', NULL),
  (2, 0, 2, 1, 1, 1, 1200, 500, 'Test Store', 'Linen shirt', 'قميص كتان', '{"size":"L"}', 'SHIRT-L', '/media/public/000000000000000000000001'),
  (2, 1, 1, 1, 1, 2, 1020, 400, 'Test Store', 'Linen shirt', 'قميص كتان', '{"size":"M"}', 'SHIRT-M', '/media/public/000000000000000000000001');
INSERT INTO order_status_changes VALUES
  (1, 1, 'placed', NULL, '2027-01-07T08:00:00.000Z'),
  (2, 1, 'cancelled', NULL, '2027-01-07T08:00:00.000Z'),
  (3, 2, 'placed', NULL, '2027-01-07T08:00:00.000Z');
INSERT INTO invoices VALUES (1, 1, '2027-01-07T08:00:00.000Z'), (2, 2, '2027-01-07T08:00:00.000Z');
INSERT INTO stock_movements (variant_id, quantity_change, reason, order_id, created_at) VALUES
  (1, 10, 'import', NULL, '2027-01-07T08:00:00.000Z'),
  (2, 5, 'operator', NULL, '2027-01-07T08:00:00.000Z'),
  (1, -1, 'sale', 1, '2027-01-07T08:00:00.000Z'),
  (1, 1, 'cancellation', 1, '2027-01-07T08:00:00.000Z'),
  (2, -1, 'sale', 2, '2027-01-07T08:00:00.000Z'),
  (1, -2, 'sale', 2, '2027-01-07T08:00:00.000Z');

INSERT INTO broadcasts VALUES (1, 'offer', 1, '{"title":{"ar":"عرض","en":"Sale"},"body":{"ar":"اليوم","en":"Today"}}', 'stores/1', 1, 1, '2027-01-07T08:00:00.000Z', '2027-01-07T08:00:00.000Z');
INSERT INTO notifications VALUES
  (1, 1, NULL, 'offer', 'stores/1', 0, NULL, '2027-01-07T08:00:00.000Z', 1, NULL, NULL),
  (2, 1, 2, 'social', 'posts/1', 1, '2027-01-07T08:00:00.000Z', '2027-01-07T08:00:00.000Z', NULL,
    '{"title":{"ar":"إعجاب جديد","en":"New like"},"body":{"ar":"إعجاب","en":"A like"}}', 'like:posts/1');
INSERT INTO device_tokens VALUES ('device', 1, 'android');
INSERT INTO ai_chat_messages VALUES (1, 1, 1, 'user', '2027-01-07T08:00:00.000Z', '[]', 'Is it linen?');
INSERT INTO question_quotas VALUES (1, '2027-01-07', 1);
INSERT INTO wishlist_collections VALUES (1, 1, 'Saved', 1);
INSERT INTO wishlist_items VALUES (1, 1, 1, 1, 2, '2027-01-07T08:00:00.000Z');
INSERT INTO store_follows VALUES (1, 1, 1);
INSERT INTO product_views VALUES (1, 1, '2027-01-07T08:00:00.000Z');
INSERT INTO body_profiles VALUES (1, 180, 75, 96, 82, NULL, NULL, NULL, 'metric', '2027-01-07T08:00:00.000Z');

INSERT INTO shopper_follows VALUES (2, 1);
INSERT INTO blocks VALUES (2, 3);
INSERT INTO posts VALUES (1, 1, 1, 0, 0, 0, '/media/public/000000000000000000000002', '2027-01-07T08:00:00.000Z', 'Fits well');
INSERT INTO post_likes VALUES (1, 2);
INSERT INTO comments VALUES (1, 1, 2, '2027-01-07T08:00:00.000Z', 'Which size?');
INSERT INTO reports VALUES (1, 1, 2, 1, '2027-01-07T08:00:00.000Z', 'Spam');
INSERT INTO seller_applications VALUES (1, 1, 'approved', 'Test Store', 'fashion', 'north', '+9613123456', NULL,
  '/media/public/000000000000000000000003', 1, '2027-01-07T08:00:00.000Z', '2027-01-07T08:00:00.000Z', 'Welcome', 'Shirts');
INSERT INTO support_tickets VALUES (1, 1, 2, 'answered', '2027-01-07T08:00:00.000Z', '2027-01-07T08:00:00.000Z', 'Where is it?');
INSERT INTO ticket_photos VALUES (1, 0, '/media/private/000000000000000000000004');
INSERT INTO ticket_replies VALUES (1, 1, 'operator', '2027-01-07T08:00:00.000Z', 'It ships today.');

-- As after deletions, each AUTOINCREMENT counter is above its table's highest id.
UPDATE sqlite_sequence SET seq = seq + 10;
