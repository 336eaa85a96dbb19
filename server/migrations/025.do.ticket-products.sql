ALTER TABLE support_tickets ADD COLUMN product_id INTEGER REFERENCES products;
