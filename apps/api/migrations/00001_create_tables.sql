-- +goose Up
CREATE TABLE remote_config (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    free_plans   integer NOT NULL CHECK (free_plans >= 0)
);
INSERT INTO remote_config (free_plans) VALUES (3);

CREATE TABLE client_counters (
    window_start  timestamptz NOT NULL,
    -- An HMAC of the window and the client's network, never the address itself.
    client_key    bytea       NOT NULL,
    request_count bigint      NOT NULL,
    PRIMARY KEY (window_start, client_key)
);

CREATE TABLE daily_usage (
    day              date   PRIMARY KEY,
    generation_count bigint NOT NULL,
    failure_count    bigint NOT NULL DEFAULT 0,
    input_tokens     bigint NOT NULL DEFAULT 0,
    output_tokens    bigint NOT NULL DEFAULT 0
);

-- +goose Down
DROP TABLE daily_usage, client_counters, remote_config;
