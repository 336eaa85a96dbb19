-- FTS5's automatic merge rewrites hundreds of pages in one commit. Each write merges its own share instead.
INSERT INTO product_search (product_search, rank) VALUES ('automerge', 0);
INSERT INTO product_titles (product_titles, rank) VALUES ('automerge', 0);

-- Covers a courier's shortfall, which sums all of their settlements.
CREATE INDEX settlements_shortfall_index
ON settlements (courier_id, expected_cents, fee_cents, received_cents, expected_lbp, received_lbp)
WHERE reversed_at IS NULL;
