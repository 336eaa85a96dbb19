-- A missing translation is an empty string.

-- The tree has two levels: parent_id names a root, and never changes.
CREATE TABLE categories (
  id TEXT PRIMARY KEY,
  parent_id TEXT REFERENCES categories,
  name_en TEXT NOT NULL,
  name_ar TEXT NOT NULL,
  size_supported INTEGER NOT NULL CHECK (size_supported IN (0, 1)),
  position INTEGER NOT NULL
) STRICT;

INSERT INTO categories (position, id, parent_id, name_en, name_ar, size_supported) VALUES
  (1, 'fashion', NULL, 'Fashion', 'أزياء', 1),
  (2, 'accessories', NULL, 'Accessories', 'إكسسوارات', 0),
  (3, 'electronics', NULL, 'Electronics', 'إلكترونيات', 0),
  (4, 'home', NULL, 'Home', 'المنزل', 0),
  (5, 'beauty', NULL, 'Beauty', 'تجميل', 0),
  (6, 'lifestyle', NULL, 'Lifestyle', 'هوايات ورياضة', 0),
  (7, 'dresses', 'fashion', 'Dresses', 'فساتين', 1),
  (8, 'tops', 'fashion', 'Shirts & tops', 'قمصان وبلوزات', 1),
  (9, 'knitwear', 'fashion', 'Sweaters & hoodies', 'كنزات', 1),
  (10, 'trousers', 'fashion', 'Trousers & shorts', 'بناطيل وشورتات', 1),
  (11, 'skirts', 'fashion', 'Skirts', 'تنانير', 1),
  (12, 'outerwear', 'fashion', 'Coats & jackets', 'معاطف وجاكيتات', 1),
  (13, 'shoes', 'fashion', 'Shoes', 'أحذية', 1),
  (14, 'bags', 'accessories', 'Bags', 'حقائب', 0),
  (15, 'jewellery', 'accessories', 'Jewellery', 'مجوهرات', 0),
  (16, 'watches', 'accessories', 'Watches', 'ساعات', 0),
  (17, 'eyewear', 'accessories', 'Eyewear', 'نظارات', 0),
  (18, 'hats', 'accessories', 'Hats', 'قبعات', 0),
  (19, 'scarves', 'accessories', 'Scarves & gloves', 'شالات وكفوف', 0),
  (20, 'phones', 'electronics', 'Phones & tablets', 'هواتف وتابلت', 0),
  (21, 'computers', 'electronics', 'Computers', 'كمبيوتر', 0),
  (22, 'audio', 'electronics', 'Audio', 'سماعات وصوتيات', 0),
  (23, 'cameras', 'electronics', 'Cameras', 'كاميرات', 0),
  (24, 'furniture', 'home', 'Furniture', 'مفروشات', 0),
  (25, 'kitchen', 'home', 'Kitchen', 'المطبخ', 0),
  (26, 'decor', 'home', 'Decor & lighting', 'ديكور وإنارة', 0),
  (27, 'plants', 'home', 'Plants & garden', 'نباتات وحديقة', 0),
  (28, 'skincare', 'beauty', 'Skincare', 'العناية بالبشرة', 0),
  (29, 'makeup', 'beauty', 'Makeup', 'مكياج', 0),
  (30, 'fragrance', 'beauty', 'Fragrance', 'عطور', 0),
  (31, 'hair-care', 'beauty', 'Hair care', 'العناية بالشعر', 0),
  (32, 'sports', 'lifestyle', 'Sports', 'رياضة', 0),
  (33, 'travel', 'lifestyle', 'Travel & outdoors', 'سفر ورحلات', 0),
  (34, 'stationery', 'lifestyle', 'Stationery', 'قرطاسية', 0),
  (35, 'toys', 'lifestyle', 'Toys & games', 'ألعاب', 0);

-- country is an ISO 3166-1 alpha-2 code, or empty when unknown.
CREATE TABLE stores (
  id INTEGER PRIMARY KEY,
  name TEXT NOT NULL COLLATE NOCASE UNIQUE,
  logo_url TEXT REFERENCES media,
  country TEXT NOT NULL,
  is_local INTEGER NOT NULL CHECK (is_local IN (0, 1)),
  follower_count INTEGER NOT NULL DEFAULT 0 CHECK (follower_count >= 0),
  min_lead_time_days INTEGER CHECK (min_lead_time_days >= 0),
  max_lead_time_days INTEGER CHECK (max_lead_time_days >= min_lead_time_days),
  CHECK ((min_lead_time_days IS NULL) = (max_lead_time_days IS NULL))
) STRICT;
CREATE INDEX stores_logo_url_index ON stores (logo_url) WHERE logo_url IS NOT NULL;

-- refreshProductListing derives root_category_id, is_listed, both prices and image_url, so that a
-- product list reads one index. Long columns come last, so a list never reads their overflow pages.
CREATE TABLE products (
  id INTEGER PRIMARY KEY,
  store_id INTEGER NOT NULL REFERENCES stores,
  category_id TEXT NOT NULL REFERENCES categories,
  root_category_id TEXT REFERENCES categories,
  active INTEGER NOT NULL CHECK (active IN (0, 1)),
  is_listed INTEGER NOT NULL DEFAULT 0 CHECK (is_listed IN (0, 1)),
  price_cents INTEGER NOT NULL DEFAULT 0,
  compare_at_price_cents INTEGER,
  image_url TEXT,
  created_at TEXT NOT NULL,
  title_en TEXT NOT NULL,
  title_ar TEXT NOT NULL,
  handle TEXT NOT NULL,
  attributes TEXT NOT NULL CHECK (json_valid(attributes)),
  description_en TEXT NOT NULL,
  description_ar TEXT NOT NULL,
  UNIQUE (store_id, handle),
  CHECK (title_en <> '' OR title_ar <> '')
) STRICT;
CREATE INDEX products_listed_index ON products (id) WHERE is_listed = 1;
CREATE INDEX products_price_cents_index ON products (price_cents) WHERE is_listed = 1;
CREATE INDEX products_store_id_index ON products (store_id) WHERE is_listed = 1;
CREATE INDEX products_store_id_price_cents_index ON products (store_id, price_cents) WHERE is_listed = 1;
CREATE INDEX products_category_id_index ON products (category_id) WHERE is_listed = 1;
CREATE INDEX products_category_id_price_cents_index ON products (category_id, price_cents) WHERE is_listed = 1;
CREATE INDEX products_root_category_id_index ON products (root_category_id) WHERE is_listed = 1;
CREATE INDEX products_root_category_id_price_cents_index ON products (root_category_id, price_cents)
  WHERE is_listed = 1;

-- options_key is the canonical form of options. The four measurements are the variant's size chart row.
CREATE TABLE variants (
  id INTEGER PRIMARY KEY,
  product_id INTEGER NOT NULL REFERENCES products,
  active INTEGER NOT NULL CHECK (active IN (0, 1)),
  stock INTEGER NOT NULL DEFAULT 0 CHECK (stock >= 0),
  price_cents INTEGER NOT NULL CHECK (price_cents BETWEEN 1 AND 100000000),
  compare_at_price_cents INTEGER CHECK (compare_at_price_cents > price_cents),
  weight_grams INTEGER CHECK (weight_grams > 0),
  sku TEXT NOT NULL,
  options TEXT NOT NULL CHECK (json_valid(options)),
  options_key TEXT NOT NULL,
  chest_cm REAL CHECK (chest_cm > 0),
  waist_cm REAL CHECK (waist_cm > 0),
  hips_cm REAL CHECK (hips_cm > 0),
  foot_cm REAL CHECK (foot_cm > 0),
  UNIQUE (product_id, options_key)
) STRICT;
CREATE INDEX variants_active_product_id_index ON variants (product_id) WHERE active = 1;

-- An imported image has only source_url until it is copied into the media store, or fails with download_error.
CREATE TABLE product_images (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  product_id INTEGER NOT NULL REFERENCES products,
  position INTEGER NOT NULL,
  media_url TEXT REFERENCES media,
  source_url TEXT,
  download_error TEXT,
  CHECK (media_url IS NOT NULL OR source_url IS NOT NULL)
) STRICT;
CREATE INDEX product_images_product_id_position_index ON product_images (product_id, position);
CREATE INDEX product_images_media_url_index ON product_images (media_url);
