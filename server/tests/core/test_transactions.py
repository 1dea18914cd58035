from unittest.mock import Mock

from damla.core.transactions import run_after_commit


def test_callback_runs_once_after_commit(session):
    callback = Mock()
    run_after_commit(session, callback)
    callback.assert_not_called()

    session.commit()
    session.commit()

    callback.assert_called_once()


def test_rollback_discards_callback(session):
    callback = Mock()
    run_after_commit(session, callback)

    session.rollback()
    session.commit()

    callback.assert_not_called()


def test_callback_waits_for_outermost_transaction(session):
    callback = Mock()
    with session.begin_nested():
        run_after_commit(session, callback)
    callback.assert_not_called()

    session.commit()

    callback.assert_called_once()


def test_failing_callback_is_logged_and_next_one_runs(session, caplog):
    next_callback = Mock()
    run_after_commit(session, Mock(side_effect=RuntimeError("callback error")))
    run_after_commit(session, next_callback)

    session.commit()

    next_callback.assert_called_once()
    assert "callback error" in caplog.text
    caplog.clear()
