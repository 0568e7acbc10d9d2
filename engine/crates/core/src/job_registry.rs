//! Finds a running job by its ID, so that another thread can cancel it.

use std::collections::{BTreeMap, VecDeque};
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use plainleaf_model::Job;

/// A cancellation for a finished job looks like one for a job that has not started, so only the latest are kept.
const MAX_PENDING_CANCELLATION_COUNT: usize = 64;

struct Registry {
    running_jobs: BTreeMap<String, Arc<Job>>,
    pending_cancellations: VecDeque<String>,
}

static REGISTRY: Mutex<Registry> =
    Mutex::new(Registry { running_jobs: BTreeMap::new(), pending_cancellations: VecDeque::new() });

fn lock_registry() -> MutexGuard<'static, Registry> {
    REGISTRY.lock().unwrap_or_else(PoisonError::into_inner)
}

/// Keeps `job` cancellable until it is dropped.
pub(crate) struct Registration<'a> {
    job_id: &'a str,
    pub job: Arc<Job>,
}

impl Drop for Registration<'_> {
    fn drop(&mut self) {
        lock_registry().running_jobs.remove(self.job_id);
    }
}

pub(crate) fn register_job(job_id: &str, job: Job) -> Registration<'_> {
    let job = Arc::new(job);
    let mut registry = lock_registry();
    if let Some(index) = registry.pending_cancellations.iter().position(|id| id == job_id) {
        registry.pending_cancellations.remove(index);
        job.cancel();
    }
    registry.running_jobs.insert(job_id.to_owned(), Arc::clone(&job));
    Registration { job_id, job }
}

/// Makes the job with `job_id` respond with `CANCELLED`, also when it has not started yet. Returns at once.
pub fn cancel_job(job_id: &str) {
    let mut registry = lock_registry();
    if let Some(job) = registry.running_jobs.get(job_id) {
        job.cancel();
        return;
    }
    if registry.pending_cancellations.len() == MAX_PENDING_CANCELLATION_COUNT {
        registry.pending_cancellations.pop_front();
    }
    registry.pending_cancellations.push_back(job_id.to_owned());
}

#[cfg(test)]
mod tests {
    use plainleaf_model::EngineError;

    use super::*;

    #[test]
    fn cancels_only_the_running_job_with_the_given_id() {
        let first = register_job("first", Job::default());
        let second = register_job("second", Job::default());

        cancel_job("first");

        assert_eq!(first.job.check_cancelled(), Err(EngineError::Cancelled));
        assert_eq!(second.job.check_cancelled(), Ok(()));
    }
}
