-- Up Migration

CREATE FUNCTION reject_rebinding() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE integrity_constraint_violation
    USING MESSAGE = format('Purchase %s is already bound', OLD.id);
END
$$;

CREATE TRIGGER purchases_reject_rebinding
  BEFORE UPDATE OF device_id, token, bound_at ON purchases
  FOR EACH ROW WHEN (OLD.device_id IS NOT NULL)
  EXECUTE FUNCTION reject_rebinding();
